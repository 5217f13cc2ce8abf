import { FigureStrip } from '../../components/FigureStrip';
import {
  draftCost,
  draftFigure,
} from '../../components/ingredients/draftFigures';
import { useFormat } from '../../hooks/useFormat';
import { useDraftFigures } from './useDraftFigures';

export function LiveFigures() {
  const format = useFormat();
  const { figures, unread } = useDraftFigures();
  const { lines, strength, dilutedMl, costPerServe } = figures;
  const started = lines.length > 0;

  return (
    <FigureStrip
      isPinned
      figures={[
        draftFigure(
          started && !unread.dilution && format.abv(strength),
          'ABV',
          (strength.incomplete || unread.amounts) && 'ABV so far',
        ),
        draftFigure(
          started && !unread.dilution && format.volume(dilutedMl),
          'total',
          unread.amounts && 'so far',
        ),
        draftCost(
          started && !unread.serves && costPerServe,
          'per serve',
          unread.amounts,
          format,
        ),
      ]}
    />
  );
}
