import { identifyIngredient } from '../../ingredients/identify';
import { type LineContent, classifyLine } from './classifyLine';
import { stripMarkup } from './normalizeLine';
import { isCountable } from './parseAmount';
import { ANY_MEASURE } from './patterns';
import type { SourceLine } from './splitLines';

export type ClassifiedLine = SourceLine & LineContent;

const CAPITALIZED_LAST_WORD = / [\p{Lu}\d]\S*$/u;
const NUTRITION_LABEL = /^(?:nutrition|calories)\b/i;
const NUTRIENT =
  /^(?:\w+ )?(?:sugars?|fat|fib(?:er|re)|\w+ium|iron|cholesterol|vitamin \w+):? [\d.]+ ?m?g$/i;

export const DRINK_NAME =
  /\b(sour|fizz|collins|martini|mule|spritz|punch|julep|smash|flip|highball|fashioned|daiquiri|margarita|negroni|mojito|gimlet|sunrise|colada|cocktail|toddy|swizzle|(?:beer|cream) float|(?:and|&) tonic)$/i;

/** A title such as "Twelve Mile Limit" or "Little Italy" also parses as an amount and a name. */
function isTitleWithAmount(text: string) {
  return (
    !ANY_MEASURE.test(text) &&
    CAPITALIZED_LAST_WORD.test(text) &&
    (DRINK_NAME.test(text) || (!isCountable(text) && !identifyIngredient(text)))
  );
}

/** Applies `classifyLine`, and corrects the kinds that depend on the surrounding lines. */
export function classifyLines(lines: SourceLine[]): ClassifiedLine[] {
  let isInNutritionTable = false;
  return lines.map(line => {
    const text = stripMarkup(line.text);
    const content = classifyLine(line.text);
    isInNutritionTable =
      NUTRITION_LABEL.test(text) ||
      (isInNutritionTable && !line.startsParagraph);
    if (isInNutritionTable && NUTRIENT.test(text)) {
      return { ...line, kind: 'prose' };
    }
    if (
      content.kind === 'ingredient' &&
      line.startsParagraph &&
      isTitleWithAmount(text)
    ) {
      return { ...line, ...content, kind: 'text' };
    }
    return { ...line, ...content };
  });
}
