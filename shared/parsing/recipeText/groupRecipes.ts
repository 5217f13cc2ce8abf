import { identifyIngredient } from '../../ingredients/identify';
import { type ClassifiedLine, DRINK_NAME } from './classifyLines';

const TITLE_MARKUP = /^#+ |^\*\*.*\*\*$|:$/;

export const isMeasuredLine = (line?: ClassifiedLine) =>
  line?.kind === 'ingredient' &&
  /\d/.test(line.ingredient.amount ?? line.ingredient.amountText ?? '');

/** A list normally starts with its base spirit. */
const isBasePour = (line?: ClassifiedLine) =>
  line?.kind === 'ingredient' &&
  ['ml', 'oz', 'part'].includes(line.ingredient.unit) &&
  identifyIngredient(line.ingredient.name)?.abv !== 0;

/** "Top with 60 ml soda" is a step of the method, and "60 ml soda" is not. */
const isListItem = (line?: ClassifiedLine) =>
  isMeasuredLine(line) &&
  !/^(?:\W|\d+[.)])*(top|fill|float)\b/i.test(line?.text ?? '');

function isLikelyTitle(line: ClassifiedLine) {
  if (line.kind === 'label') {
    return line.field === 'name' && line.value !== '';
  }
  return (
    line.kind === 'text' &&
    (TITLE_MARKUP.test(line.text) ||
      DRINK_NAME.test(line.text) ||
      (line.startsParagraph && !identifyIngredient(line.text)))
  );
}

/**
 * `gap` holds the lines between two measured ingredients, and `following` the two lines after it.
 * Returns the index in `gap` where another recipe starts, or -1 if the same list continues.
 */
function findRecipeStart(gap: ClassifiedLine[], following: ClassifiedLine[]) {
  const titleIndexes = gap.flatMap((line, index) =>
    isLikelyTitle(line) ? [index] : [],
  );
  const titleIndex = titleIndexes.pop();
  if (titleIndex !== undefined) {
    return titleIndex;
  }
  const headingIndex = gap.findIndex(
    line => line.kind === 'label' && line.field === 'ingredients',
  );
  const listIndex = headingIndex >= 0 ? headingIndex : gap.length;
  const previous = gap[listIndex - 1];
  const startsList = isListItem(following[1]);
  const followsMethod = gap.some(
    line =>
      line.kind === 'prose' ||
      (line.kind === 'label' && line.field === 'method'),
  );
  if (headingIndex >= 0 || (startsList && followsMethod)) {
    return previous?.kind === 'text' ? listIndex - 1 : listIndex;
  }
  if (!startsList || following[1]?.startsParagraph) {
    return -1;
  }
  if (previous?.kind === 'text') {
    const isUnknownName =
      /^\p{Lu}/u.test(previous.text) &&
      !/\bice\b/i.test(previous.text) &&
      !identifyIngredient(previous.text);
    return previous.startsParagraph ||
      (isUnknownName && isBasePour(following[0]))
      ? listIndex - 1
      : -1;
  }
  return following[0]?.startsParagraph ? listIndex : -1;
}

/** Partitions `lines` into one group per recipe. */
export function groupRecipes(lines: ClassifiedLine[]): ClassifiedLine[][] {
  const startIndexes = [0];
  let gapIndex: number | undefined;
  lines.forEach((line, index) => {
    if (!isListItem(line)) {
      return;
    }
    if (gapIndex !== undefined) {
      const offset = findRecipeStart(
        lines.slice(gapIndex, index),
        lines.slice(index, index + 2),
      );
      if (offset >= 0) {
        startIndexes.push(gapIndex + offset);
      }
    }
    gapIndex = index + 1;
  });
  return startIndexes.map((start, index) =>
    lines.slice(start, startIndexes[index + 1]),
  );
}
