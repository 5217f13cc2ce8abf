import { ReviewRecipeScreen } from './ReviewRecipeScreen';

export const reviewRoutes = { ReviewRecipe: ReviewRecipeScreen };
