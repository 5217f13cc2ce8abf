import { RecipeScreen } from './RecipeScreen';
import { ServiceScreen } from './ServiceScreen';

export const recipeRoutes = { Recipe: RecipeScreen, Service: ServiceScreen };
