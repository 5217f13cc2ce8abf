import { PasteRecipeScreen } from './PasteRecipeScreen';
import { ReviewPasteScreen } from './ReviewPasteScreen';

export const pasteRoutes = {
  PasteRecipe: PasteRecipeScreen,
  ReviewPaste: ReviewPasteScreen,
};
