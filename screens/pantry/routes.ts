import { PantryScreen } from './PantryScreen';
import { ProductEditorScreen } from './ProductEditorScreen';
import { ProductScreen } from './ProductScreen';

export const pantryRoutes = {
  Pantry: PantryScreen,
  Product: ProductScreen,
  ProductEditor: ProductEditorScreen,
};
