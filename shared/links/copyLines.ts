import type { SharedContent, SharedLine } from '../api/shares';
import { derivedId } from '../records/derivedId';
import type { Line, Prep, Recipe } from '../records/types';
import {
  type IngredientChoice,
  type IngredientChoices,
  toLineSource,
} from '../review/ingredientChoice';
import { cellsOf } from '../sync/cells';
import { getCopyId, getIngredientPath, getSourceStamp } from './following';

const KEY_LENGTH = 10;

const toKey = (sourceId: string) =>
  derivedId('line', sourceId).slice(0, KEY_LENGTH);

/** Starts with the ingredient's key, so a match never outlives the ingredient that it was made for. */
const getCopyLineId = (line: SharedLine) =>
  toKey(line.ingredientId) + toKey(line.id);

/** The matches that `copies` hold, at import or since, in their current and removed lines. */
export function readMatches(
  content: SharedContent,
  copies: readonly (Recipe | Prep)[],
): IngredientChoices {
  const choicesByKey = new Map<string, IngredientChoice>();
  const lines = [
    ...copies.flatMap(copy => copy.removed?.lines ?? []),
    ...copies.flatMap(copy => copy.lines),
  ];
  for (const { id, pantryItemId, prepId } of lines) {
    const choice = pantryItemId ? { pantryItemId } : prepId && { prepId };
    if (choice) {
      choicesByKey.set(id.slice(0, KEY_LENGTH), choice);
    }
  }
  return new Map(
    content.ingredients.map(({ id }) => [
      id,
      choicesByKey.get(toKey(id)) ?? null,
    ]),
  );
}

/** The lines of `copy` whose ingredient the recipient has matched or described, by id. */
function indexMatchedLines(copy: Recipe | Prep): Map<string, Line> {
  const cells = cellsOf(copy);
  const sourceStamp = getSourceStamp(copy) ?? '';
  const isMatched = ({ id, freeText }: Line) =>
    !freeText || (cells.get(getIngredientPath(id))?.stamp ?? '') > sourceStamp;
  return new Map(copy.lines.filter(isMatched).map(line => [line.id, line]));
}

const pickIngredient = ({
  pantryItemId,
  prepId,
  freeText,
  abv,
  allergens,
}: Line) => ({ pantryItemId, prepId, freeText, abv, allergens });

export function createLineCopier(
  content: SharedContent,
  recipientId: string,
  matches: IngredientChoices,
) {
  const ingredients = new Map(content.ingredients.map(item => [item.id, item]));

  function resolveIngredient(ingredientId: string) {
    const ingredient = ingredients.get(ingredientId);
    return ingredient
      ? toLineSource(
          { ...ingredient, abv: ingredient.abv ?? undefined },
          matches.get(ingredientId) ?? null,
        )
      : { prepId: getCopyId(recipientId, ingredientId) };
  }

  /** `copy` is the version being updated, whose matches are kept. */
  return function copyLines(sourceLines: SharedLine[], copy?: Recipe | Prep) {
    const matchedLines = copy && indexMatchedLines(copy);
    return sourceLines.map((sourceLine, order): Line => {
      const { ingredientId, ...measure } = sourceLine;
      const id = getCopyLineId(sourceLine);
      const matchedLine = matchedLines?.get(id);
      const ingredient = matchedLine
        ? pickIngredient(matchedLine)
        : resolveIngredient(ingredientId);
      return { ...measure, ...ingredient, id, order };
    });
  };
}
