import { CostGapsScreen } from './CostGapsScreen';

export const costGapRoutes = { CostGaps: CostGapsScreen };
