import { ingredientOf, survivorOf } from '../bar/ingredients';
import { derivedId } from '../records/derivedId';
import { fold } from '../records/names';
import type { Library, Line, Recipe } from '../records/types';
import { ProposalError, assertSameTeam, requireRecord } from './assertions';
import type { ProposedLine } from './proposedRecipe';

function requireIngredient(
  { pantryItemId, prepId }: ProposedLine,
  library: Library,
) {
  if (pantryItemId) {
    const productId = survivorOf(pantryItemId, library)?.id ?? pantryItemId;
    return requireRecord(library, 'product', productId);
  }
  return prepId ? requireRecord(library, 'prep', prepId) : undefined;
}

/** Drops `abv` from a product or prep line, which takes its strength from that record. */
function normalizeLine({ abv, ...line }: ProposedLine): ProposedLine {
  const references = [line.pantryItemId, line.prepId, line.freeText];
  if (references.filter(Boolean).length !== 1) {
    throw new ProposalError(
      'Each line must set exactly one of pantryItemId, prepId and freeText.',
    );
  }
  return line.freeText && abv !== undefined ? { ...line, abv } : line;
}

const getIngredientKey = (line: ProposedLine, library: Library) =>
  line.freeText
    ? `text:${fold(line.freeText)}`
    : (ingredientOf(line, library)?.id ?? line.pantryItemId ?? line.prepId);

const createLine = (
  line: ProposedLine,
  idScope: string,
  index: number,
): Line => ({
  ...line,
  id: derivedId(idScope, `line-${index}`),
  order: index,
});

export const buildLines = (
  lines: readonly ProposedLine[],
  idScope: string,
  library: Library,
) =>
  lines.map(normalizeLine).map((line, index) => {
    requireIngredient(line, library);
    return createLine(line, idScope, index);
  });

/** A line whose ingredient is already in `recipe` keeps its id and the fields that the model omitted. */
export function buildReplacementLines(
  recipe: Recipe,
  lines: readonly ProposedLine[],
  proposalId: string,
  library: Library,
): Line[] {
  const unmatchedLines = new Set(recipe.lines);
  // Including the current ids prevents a collision with a line left by an earlier Apply.
  const idScope = [proposalId, ...recipe.lines.map(line => line.id)].join('/');

  return lines.map(normalizeLine).map((line, index) => {
    const key = getIngredientKey(line, library);
    const existingLine = [...unmatchedLines].find(
      candidate => getIngredientKey(candidate, library) === key,
    );
    if (existingLine) {
      unmatchedLines.delete(existingLine);
      return { ...existingLine, ...line };
    }
    const ingredient = requireIngredient(line, library);
    if (ingredient) {
      assertSameTeam(recipe, ingredient);
    }
    return createLine(line, idScope, index);
  });
}
