export { apiUrl } from './addresses';
export { openApp, restart } from './app';
export { printPdf, sharedDocument } from './documents';
export { expect, test } from './test';
export { mailedCode, newEmail, registerUser } from './users';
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
