import { type Format, NO_FIGURE } from '../../shared/bar/format';
import type { Cost } from '../../shared/bar/money';
import type { Figure } from '../FigureStrip';

/** An editor's running figure: a dash until it is known, and a caveat in place of its label. */
export function draftFigure(
  value: string | false,
  label: string,
  caveat: string | false,
): Figure {
  if (!value) {
    return { value: NO_FIGURE, label };
  }
  return caveat ? { value, label: caveat, accent: 'amber' } : { value, label };
}

/** An amount that can't be read yet leaves the cost incomplete. */
export function draftCost(
  cost: Cost | false,
  label: string,
  unreadAmounts: boolean,
  format: Format,
): Figure {
  if (!cost) {
    return draftFigure(false, label, false);
  }
  const incomplete = cost.incomplete || unreadAmounts;
  return draftFigure(
    format.cost({ ...cost, incomplete }),
    label,
    incomplete ? 'incomplete' : cost.estimate && 'estimate',
  );
}
