import { z } from 'zod';
import {
  linesSchema,
  lineValues,
} from '../../components/ingredients/lineValues';
import type { Format } from '../../shared/bar/format';
import { memoByIdentity } from '../../shared/bar/memo';
import { type FormFields, optional } from '../../shared/parsing/formFields';
import { fold } from '../../shared/records/names';
import { recipeSchema } from '../../shared/records/schemas';
import type { Recipe } from '../../shared/records/types';

const stored = recipeSchema.shape;
const BARE_HOST = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

/** Keeps the first of those that differ only by case or accents. */
export const distinctTags = (tags: readonly string[]) =>
  tags.filter(
    (tag, index) =>
      tags.findIndex(other => fold(other) === fold(tag)) === index,
  );

/** The chosen tags, and then those typed with commas between them. */
export const withTypedTags = (chosen: readonly string[], typed: string) =>
  distinctTags([
    ...chosen,
    ...typed
      .split(',')
      .map(tag => tag.trim())
      .filter(Boolean),
  ]);

const tags = z
  .object({ chosen: z.array(z.string()), typed: z.string() })
  .transform(({ chosen, typed }, context) => {
    const all = withTypedTags(chosen, typed);
    const message = stored.tags.safeParse(all).error?.issues[0]?.message;
    if (message) {
      context.addIssue({ code: 'custom', message, path: ['typed'] });
    }
    return all;
  });

const sourceUrl = z
  .string()
  .trim()
  .transform(text => (BARE_HOST.test(text) ? `https://${text}` : text))
  .pipe(stored.sourceUrl.unwrap());

/** From what the recipe form holds to the fields that it saves. */
export const recipeFormSchema = memoByIdentity((fields: FormFields) =>
  z.object({
    name: fields.name,
    lines: linesSchema(fields),
    dilutionPct: fields.dilution,
    serves: fields.count,
    glass: z.string().trim().pipe(stored.glass),
    garnish: z.string().trim().pipe(stored.garnish),
    method: stored.method,
    tags,
    sourceUrl: optional(sourceUrl),
  }),
);

export type RecipeValues = z.input<ReturnType<typeof recipeFormSchema>>;

export const recipeValues = (recipe: Recipe, format: Format): RecipeValues => ({
  name: recipe.name,
  lines: recipe.lines.map(line => lineValues(line, format)),
  dilutionPct:
    recipe.dilutionPct === '0' ? '' : format.field(recipe.dilutionPct),
  serves: format.field(recipe.serves),
  glass: recipe.glass,
  garnish: recipe.garnish,
  method: recipe.method,
  tags: { chosen: recipe.tags, typed: '' },
  sourceUrl: recipe.sourceUrl ?? '',
});
