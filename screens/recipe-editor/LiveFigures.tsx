import { type Figure, FigureStrip } from '../../components/FigureStrip';
import { useFormat } from '../../hooks/useFormat';
import { NO_FIGURE } from '../../shared/bar/format';
import { useDraftFigures } from './useDraftFigures';

export function LiveFigures() {
  const format = useFormat();
  const { figures, unread } = useDraftFigures();
  const { lines, strength, dilutedMl, costPerServe } = figures;
  const cost = {
    ...costPerServe,
    incomplete: costPerServe.incomplete || unread.amounts,
  };

  function figure(
    value: string | false,
    label: string,
    caveat: string | false,
  ): Figure {
    if (!value || lines.length === 0) {
      return { value: NO_FIGURE, label };
    }
    return caveat
      ? { value, label: caveat, accent: 'amber' }
      : { value, label };
  }

  return (
    <FigureStrip
      figures={[
        figure(
          !unread.dilution && format.abv(strength),
          'ABV',
          (strength.incomplete || unread.amounts) && 'ABV so far',
        ),
        figure(
          !unread.dilution && format.volume(dilutedMl),
          'total',
          unread.amounts && 'so far',
        ),
        figure(
          !unread.serves && format.cost(cost),
          'per serve',
          cost.incomplete ? 'incomplete' : cost.estimate && 'estimate',
        ),
      ]}
    />
  );
}
