import { CompareScreen } from './CompareScreen';
import { VariationsScreen } from './VariationsScreen';

export const variationRoutes = {
  Variations: VariationsScreen,
  CompareVariation: CompareScreen,
};
