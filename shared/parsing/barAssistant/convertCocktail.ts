import { identifyIngredient } from '../../ingredients/identify';
import * as field from '../../records/fields';
import { LIMITS } from '../../records/limits';
import { fold } from '../../records/names';
import { recipeDraftSchema } from '../../review/recipeDraft';
import { convertStrength } from './convertIngredient';
import { convertMeasure, toDecimalText } from './convertMeasure';
import type {
  CocktailRecord,
  IngredientRecord,
  LineRecord,
  SourceNumber,
} from './sourceSchemas';
import type { Converted, PackLine, PackRecipe } from './types';

export interface PackLookups {
  findIngredient(slug: string, name: string): IngredientRecord | undefined;
  /** Keyed by folded method name. Null for a JSON file, which has no methods. */
  dilutionsByMethod: ReadonlyMap<string, SourceNumber> | null;
}

/** Fills the fields that a line lacks from its ingredient record. */
function resolveLine(
  line: LineRecord,
  { findIngredient }: PackLookups,
): LineRecord {
  const ingredient = findIngredient(line._id, line.name);
  return {
    ...line,
    name: line.name || ingredient?.name || line._id,
    strength: ingredient?.strength || (line.strength ?? ingredient?.strength),
    category: ingredient?.category || line.category,
    substitutes: line.substitutes.map(({ _id, name }) => ({
      _id,
      name: name || findIngredient(_id, name)?.name || _id,
    })),
  };
}

const convertLine = (line: LineRecord): PackLine => ({
  ...convertMeasure(line),
  abv: convertStrength(line),
  allergens: identifyIngredient(line.name)?.allergens,
  ...(!!line.optional && { isOptional: true }),
});

function formatLineNote({ name, optional, note, substitutes }: LineRecord) {
  const remarks = [
    optional ? 'optional' : '',
    note,
    ...substitutes.map(substitute => `or use ${substitute.name}`),
  ].filter(Boolean);
  return remarks.length > 0 ? `${name}: ${remarks.join('; ')}` : '';
}

/** The technique and instructions, then `notes`: text that no other recipe field can hold. */
function formatMethod(
  { method, instructions }: CocktailRecord,
  notes: string[],
): string {
  const hasTechnique = fold(instructions).includes(fold(method));
  return [
    hasTechnique ? '' : `${method}.`,
    instructions.replace(/\r\n?/g, '\n'),
    notes.filter(Boolean).join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

const omitRecipe = (name: string, cause: string): Converted<never> => ({
  value: null,
  omissions: [{ name, reason: `All of it: ${cause}.` }],
});

function describeInvalidLines(lines: LineRecord[]): string | undefined {
  if (lines.length > LIMITS.lines) {
    return `it has more than ${LIMITS.lines} ingredients`;
  }
  const index = lines.findIndex(({ name }) => field.name.safeParse(name).error);
  return index === -1
    ? undefined
    : `ingredient ${index + 1} needs a readable name of up to ${LIMITS.name} characters`;
}

function describeInvalidRecipe(recipe: PackRecipe): string | undefined {
  const issue = recipeDraftSchema.safeParse(recipe).error?.issues[0];
  const cause = issue?.code === 'too_big' ? 'is too long' : 'can’t be read';
  const fieldName = String(issue?.path[0]);
  const subject = fieldName === 'lines' ? 'an ingredient' : `its ${fieldName}`;
  return issue && `${subject} ${cause}`;
}

export function convertCocktail(
  record: CocktailRecord,
  lookups: PackLookups,
): Converted<PackRecipe> {
  const { name, method, garnish, source } = record;
  const lines = record.ingredients
    .map(line => resolveLine(line, lookups))
    .sort((a, b) => (a.sort ?? 0) - (b.sort ?? 0));
  const lineProblem = describeInvalidLines(lines);
  if (lineProblem) {
    return omitRecipe(name, lineProblem);
  }

  const sourceUrl = field.webAddress.safeParse(source).data;
  const isGarnishLong = garnish.length > LIMITS.name;
  const sourceTags = [...new Set(record.tags.filter(Boolean))];
  const tags = sourceTags
    .filter(tag => tag.length <= LIMITS.tag)
    .slice(0, LIMITS.tags);
  const dilutionPct = recipeDraftSchema.shape.dilutionPct.safeParse(
    toDecimalText(lookups.dilutionsByMethod?.get(fold(method))) ?? undefined,
  ).data;

  const recipe: PackRecipe = {
    slug: record._id,
    parentSlug: record.parent_cocktail_id,
    name,
    lines: lines.map(convertLine),
    method: formatMethod(record, [
      ...lines.map(formatLineNote),
      isGarnishLong ? `Garnish: ${garnish}` : '',
      source && !sourceUrl ? `Source: ${source}` : '',
    ]),
    glass: record.glass,
    garnish: isGarnishLong ? 'See the method' : garnish,
    tags,
    dilutionPct,
    sourceUrl,
  };
  const problem = describeInvalidRecipe(recipe);
  if (problem) {
    return omitRecipe(name, problem);
  }

  const reasons: string[] = [];
  if (tags.length < sourceTags.length) {
    reasons.push(
      `Some tags: a recipe holds ${LIMITS.tags}, of up to ${LIMITS.tag} characters each.`,
    );
  }
  if (lookups.dilutionsByMethod && method && dilutionPct === undefined) {
    reasons.push(
      `Its dilution: the file gives none from 0 to ${LIMITS.dilutionPct}% for “${method}”.`,
    );
  }
  return {
    value: recipe,
    omissions: reasons.map(reason => ({ name, reason })),
  };
}
