export { parseIngredientLine } from './recipeText/parseIngredientLine';
export { readPriceList } from './priceList';
