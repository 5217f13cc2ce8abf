import type { Cost } from '../shared/bar/money';
import { Badge } from './Badge';

/** Says in a word why a cost can't be taken as it stands, if it can't. */
export function CostMark({ cost }: { cost: Cost }) {
  return cost.incomplete || cost.estimate ? (
    <Badge label={cost.incomplete ? 'Incomplete' : 'Estimate'} accent="amber" />
  ) : null;
}
