import { FigureStrip } from '../../components/FigureStrip';
import {
  draftCost,
  draftFigure,
} from '../../components/ingredients/draftFigures';
import { useFormat } from '../../hooks/useFormat';
import { useDraftPrep } from './useDraftPrep';

export function LivePrepFigures() {
  const format = useFormat();
  const { figures, hasYield, hasOwnAbv, unreadAmounts } = useDraftPrep();
  const { lines, ml, strength, costPerLitre } = figures;
  const workable = hasYield && lines.length > 0;
  return (
    <FigureStrip
      isPinned
      figures={[
        draftFigure(
          (workable || hasOwnAbv) && format.abv(strength),
          'ABV',
          !hasOwnAbv && (strength.incomplete || unreadAmounts) && 'ABV so far',
        ),
        draftFigure(
          lines.length > 0 && format.volume(ml),
          'liquid in',
          unreadAmounts && 'so far',
        ),
        draftCost(workable && costPerLitre, 'per litre', unreadAmounts, format),
      ]}
    />
  );
}
