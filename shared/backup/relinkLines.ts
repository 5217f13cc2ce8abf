import { dequal } from 'dequal';
import { blendOf } from '../bar/blend';
import { buildFreeTextLine } from '../bar/changes';
import type { Ingredient } from '../bar/ingredients';
import { memoByValue } from '../bar/memo';
import { namesIngredient } from '../bar/usage';
import type { BarRecord, Library, Line, Prep, Recipe } from '../records/types';
import { getIngredientPath } from '../links/following';
import { cellsOf } from '../sync/cells';

const getCellStamp = (record: BarRecord, path: string) =>
  cellsOf(record).get(path)?.stamp;

function linkLine(line: Line, ingredient: Ingredient): Line {
  const { freeText, abv, allergens, ...measure } = line;
  return ingredient.entity === 'product'
    ? { ...measure, pantryItemId: ingredient.id }
    : { ...measure, prepId: ingredient.id };
}

/** Whether `line` has the name, strength and allergens that deleting `ingredient` gives a line. */
function isUneditedFreeText(
  line: Line,
  ingredient: Ingredient,
  library: Library,
) {
  const pickIngredient = ({ freeText, abv, allergens }: Line) => [
    freeText,
    abv,
    allergens ?? [],
  ];
  return blendOf({ lines: [linkLine(line, ingredient)] }, library).every(part =>
    dequal(
      pickIngredient(buildFreeTextLine(part, library)),
      pickIngredient(line),
    ),
  );
}

/**
 * Returns a function that reverses `deleteIngredient` in one record, for the ingredients among
 * `restored`. `savedLibrary` is the backup under the ids of `library`.
 */
export function createLineRelinker(
  restored: BarRecord[],
  library: Library,
  savedLibrary: Library,
) {
  const getIngredientsNamed = memoByValue<string, Ingredient[]>(() => []);
  for (const record of restored) {
    if (record.entity === 'product' || record.entity === 'prep') {
      getIngredientsNamed(record.name).push(record);
    }
  }

  function wasLinked(
    parent: Recipe | Prep,
    line: Line,
    ingredient: Ingredient,
  ) {
    const savedLine = savedLibrary[parent.entity]
      .get(parent.id)
      ?.lines.find(({ id }) => id === line.id);
    return (
      (!!savedLine && namesIngredient(savedLine, ingredient, library)) ||
      // A line that is newer than the backup was converted in the deletion's own commit.
      getCellStamp(parent, getIngredientPath(line.id)) ===
        getCellStamp(ingredient, 'deleted')
    );
  }

  function relinkLine(parent: Recipe | Prep, line: Line): Line {
    const ingredient =
      line.freeText &&
      getIngredientsNamed(line.freeText).find(
        candidate =>
          wasLinked(parent, line, candidate) &&
          isUneditedFreeText(line, candidate, library),
      );
    return ingredient ? linkLine(line, ingredient) : line;
  }

  return (record: BarRecord): BarRecord =>
    'lines' in record
      ? { ...record, lines: record.lines.map(line => relinkLine(record, line)) }
      : record;
}
