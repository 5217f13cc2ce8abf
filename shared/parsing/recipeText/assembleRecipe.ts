import { identifyIngredient } from '../../ingredients/identify';
import { webAddress } from '../../records/fields';
import { LIMITS } from '../../records/limits';
import type { RecipeField } from './classifyLine';
import type { ClassifiedLine } from './classifyLines';
import { isMeasuredLine } from './groupRecipes';
import { stripMarkup } from './normalizeLine';
import type { IngredientLine } from './parseIngredientLine';

export interface PastedRecipe {
  name: string;
  lines: IngredientLine[];
  /** The steps, and every line that fits no other field. */
  methodLines: string[];
  garnish?: string;
  glass?: string;
  serves?: number;
  sourceUrl?: string;
}

const SERVES =
  /^([1-9]\d{0,3})(?: (?:servings?|serves|drinks?|cocktails?|people|glass(?:es)?))?\.?$/i;
const SERVES_IN_TITLE = / \((?:serves|makes) ([1-9]\d{0,3})\)$/i;

/** Returns false, and changes nothing, if `value` does not fit `field`. */
function setField(recipe: PastedRecipe, field: RecipeField, value: string) {
  if (field === 'method') {
    recipe.methodLines.push(value);
    return true;
  }
  if (field === 'serves' && !recipe.serves && SERVES.test(value)) {
    recipe.serves = parseInt(value, 10);
    return true;
  }
  if (
    field === 'sourceUrl' &&
    !recipe.sourceUrl &&
    webAddress.safeParse(value).success
  ) {
    recipe.sourceUrl = value;
    return true;
  }
  if (field === 'name' && !recipe.name && value.length <= LIMITS.name) {
    recipe.name = value.replace(/:$/, '').replace(SERVES_IN_TITLE, '');
    setField(recipe, 'serves', SERVES_IN_TITLE.exec(value)?.[1] ?? '');
    return true;
  }
  if (field === 'garnish' || field === 'glass') {
    const combined = recipe[field] ? `${recipe[field]}, ${value}` : value;
    if (combined.length <= LIMITS.name) {
      recipe[field] = combined;
      return true;
    }
  }
  return false;
}

/** Returns false if `line` is not an ingredient in this position. */
function addIngredient(
  recipe: PastedRecipe,
  line: ClassifiedLine,
  section: RecipeField,
) {
  if (line.kind !== 'ingredient' && line.kind !== 'text') {
    return false;
  }
  const isIngredient =
    section === 'method'
      ? isMeasuredLine(line) && !/\.$|^\d+[.)] /.test(line.text)
      : line.kind === 'ingredient' ||
        (section === 'ingredients' && !line.text.endsWith(':')) ||
        (section === 'name' && identifyIngredient(line.text) !== null);
  if (isIngredient) {
    recipe.lines.push(line.ingredient);
  }
  return isIngredient;
}

/** Stores `line` in `recipe`, and returns the section that the next line is in. */
function addLine(
  recipe: PastedRecipe,
  line: ClassifiedLine,
  section: RecipeField,
): RecipeField {
  const text = stripMarkup(line.text);
  if (line.kind === 'label') {
    if (!line.value) {
      return line.field === 'name' && recipe.name ? 'ingredients' : line.field;
    }
    if (!setField(recipe, line.field, line.value)) {
      recipe.methodLines.push(line.text);
    }
    return line.field === 'method' && recipe.lines.length > 0
      ? 'method'
      : section;
  }
  const isTitle = section === 'name' && line.kind === 'text';
  if (isTitle && (text === recipe.name || setField(recipe, 'name', text))) {
    return section;
  }
  const isFieldValue =
    ['garnish', 'glass', 'serves'].includes(section) &&
    (section !== 'garnish' ||
      !recipe.garnish ||
      (line.kind !== 'prose' && !line.startsParagraph));
  if (isFieldValue && setField(recipe, section, text)) {
    const nextSection = recipe.lines.length > 0 ? 'method' : 'name';
    return section === 'garnish' && recipe.lines.length > 0
      ? section
      : nextSection;
  }
  if (addIngredient(recipe, line, section)) {
    return 'ingredients';
  }
  recipe.methodLines.push(line.text.replace(/\*\*|^#+ /g, ''));
  return recipe.lines.length > 0 ? 'method' : section;
}

/** Builds one recipe. Every line except a heading ends up in one of its fields. */
export function assembleRecipe(lines: ClassifiedLine[]): PastedRecipe {
  const recipe: PastedRecipe = { name: '', lines: [], methodLines: [] };
  let section: RecipeField = 'name';
  for (const line of lines) {
    section = addLine(recipe, line, section);
  }
  return recipe;
}
