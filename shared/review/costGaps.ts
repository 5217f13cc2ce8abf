import type { Team } from '../api/teams';
import { blendOf } from '../bar/blend';
import { costBlend } from '../bar/cost';
import type { Costing } from '../bar/figures';
import { distinctFlags } from '../bar/flags';
import { nameOf } from '../bar/ingredients';
import { prepsNamedBy, prepsWithin, wouldContainItself } from '../bar/nesting';
import { fileUnder } from '../bar/similarNames';
import { measureOf } from '../bar/units';
import { change, type Edit } from '../records/edits';
import type { SizeUnit } from '../records/enums';
import type { Library, Line, Prep, Recipe } from '../records/types';
import { getAccess } from '../teams/access';
import {
  findChosenRecord,
  getIngredientKey,
  type IngredientChoice,
  type KeyedIngredient,
  toLineSource,
} from './ingredientChoice';
import { extractTokens } from './parseIngredientName';

interface LineReference {
  entity: 'recipe' | 'prep';
  specId: string;
  lineId: string;
}

/** One uncosted ingredient, with every line in one space that uses it. */
export interface CostGap extends KeyedIngredient {
  teamId: string | null;
  /** The unit that a product needs in order to cost these lines. */
  sizeUnit: SizeUnit;
  /** False if the lines name a live product or prep that lacks something. */
  needsMatch: boolean;
  lineReferences: LineReference[];
}

/** The gaps that the user may fix in `recipes` and their preps, most used first. */
export function findCostGaps(
  recipes: readonly Recipe[],
  { library, currency }: Costing,
  teams: readonly Team[],
): CostGap[] {
  const recipeLines = recipes.flatMap(recipe => recipe.lines);
  const preps = prepsWithin(
    prepsNamedBy(recipeLines, library.prep),
    library.prep,
  );
  const specs = [...recipes, ...preps].filter(
    spec => !spec.deleted && getAccess(spec.teamId, teams).canEdit,
  );
  const gapsByKey = new Map<string, CostGap>();

  for (const spec of specs) {
    const { entity, id: specId, teamId } = spec;
    // A flag inside a prep is reported once, on that prep's own line.
    const uncostedParts = costBlend(
      blendOf(spec, library),
      currency,
    ).parts.filter(({ flags }) => flags.some(flag => !flag.inPrep));
    for (const { part } of uncostedParts) {
      const { id: lineId, abv, allergens = [], unit } = part.line;
      const name = nameOf(part.line, part.ingredient);
      const sizeUnit = measureOf(unit);
      const ingredientKey =
        part.ingredient?.id ??
        getIngredientKey({ name: extractTokens(name).join(' '), abv });
      const key = [teamId, ingredientKey, sizeUnit].join('|');
      const gap = gapsByKey.get(key) ?? {
        key,
        name,
        abv,
        teamId,
        sizeUnit,
        needsMatch: !findChosenRecord(part.line, library),
        lineReferences: [],
      };
      gap.allergens = [...new Set([...(gap.allergens ?? []), ...allergens])];
      gap.lineReferences.push({ entity, specId, lineId });
      gapsByKey.set(key, gap);
    }
  }
  return [...gapsByKey.values()].sort(
    (a, b) => b.lineReferences.length - a.lineReferences.length,
  );
}

function getLineIdsBySpec({ lineReferences }: CostGap, library: Library) {
  const lineIdsBySpec = new Map<Recipe | Prep, string[]>();
  for (const { entity, specId, lineId } of lineReferences) {
    const spec = library[entity].get(specId);
    if (spec && !spec.deleted) {
      fileUnder(lineIdsBySpec, spec, lineId);
    }
  }
  return [...lineIdsBySpec];
}

/** The current state of the lines of `gap`. `flags` is empty once they are costed. */
export function getGapStatus(gap: CostGap, { library, currency }: Costing) {
  const entries = getLineIdsBySpec(gap, library);
  const parts = entries.flatMap(([spec, lineIds]) =>
    costBlend(blendOf(spec, library), currency).parts.filter(({ part }) =>
      lineIds.includes(part.line.id),
    ),
  );
  const firstPart = parts.find(({ flags }) => flags.length > 0) ?? parts[0];
  return {
    specs: entries.map(([spec]) => spec),
    record: findChosenRecord(firstPart?.part.line ?? null, library),
    flags: distinctFlags(parts.flatMap(({ flags }) => flags)),
  };
}

/** Points every line of `gap` at `choice`, except in a prep that would then contain itself. */
export function createGapEdits(
  gap: CostGap,
  choice: IngredientChoice,
  library: Library,
): Edit[] {
  const chosen = findChosenRecord(choice, library);
  const replaceSource = ({
    id,
    order,
    amount,
    unit,
    atService,
  }: Line): Line => ({
    id,
    order,
    amount,
    unit,
    atService,
    ...toLineSource(gap, choice),
  });
  return getLineIdsBySpec(gap, library)
    .filter(
      ([spec]) =>
        chosen?.entity !== 'prep' ||
        !wouldContainItself(spec.id, chosen, library),
    )
    .map(([spec, lineIds]) =>
      change(spec, {
        lines: spec.lines.map(line =>
          lineIds.includes(line.id) ? replaceSource(line) : line,
        ),
      }),
    );
}
