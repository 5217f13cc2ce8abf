import { ImportRecipesScreen } from './ImportRecipesScreen';

export const recipeImportRoutes = { ImportRecipes: ImportRecipesScreen };
