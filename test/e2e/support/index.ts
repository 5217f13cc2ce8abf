export { openApp, restart } from './app';
export { printPdf, sharedDocument } from './documents';
export { expect, test } from './test';
export {
  addLine,
  addProduct,
  addRecipe,
  button,
  chip,
  figure,
  searchIngredients,
  startRecipe,
  textbox,
} from './entry';
