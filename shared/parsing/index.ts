export { parseIngredientLine } from './recipeText/parseIngredientLine';
