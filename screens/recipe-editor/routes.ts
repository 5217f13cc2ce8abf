import { RecipeEditorScreen } from './RecipeEditorScreen';

export const recipeEditorRoutes = { RecipeEditor: RecipeEditorScreen };
