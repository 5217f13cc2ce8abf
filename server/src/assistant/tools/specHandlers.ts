import {
  type LineFigures,
  prepFigures,
  recipeFigures,
} from '../../../../shared/bar/figures';
import { allergenNote } from '../../../../shared/documents/wording';
import {
  type ChatContext,
  getRecord,
  getRecordContext,
  type RecordContext,
} from '../chatContext';
import type { ReadToolInput } from './definitions';
import {
  formatCost,
  presentCosts,
  presentFlags,
  presentIdentity,
  presentStrength,
} from './presenters';

const presentLine = (
  { line, name, product, prep, cost }: LineFigures,
  { format, canSeeCosts }: RecordContext,
) => ({
  lineId: line.id,
  text: `${format.amount(line)} ${name}`,
  cost: canSeeCosts ? formatCost(cost, format) : undefined,
  /** The line as a proposal must repeat it to leave it unchanged. */
  stored: {
    pantryItemId: product?.id,
    prepId: prep?.id,
    freeText: product || prep ? undefined : name,
    abv: line.abv,
    amount: line.amount,
    unit: line.unit,
    atService: line.atService,
  },
});

export function readRecipe(
  chatContext: ChatContext,
  { recipeId }: ReadToolInput<'readRecipe'>,
) {
  const recipe = getRecord(chatContext, 'recipe', recipeId);
  const context = getRecordContext(chatContext, recipe);
  const { format } = context;
  const figures = recipeFigures(recipe, context);
  return {
    ...presentIdentity(recipe, context),
    method: recipe.method,
    glass: recipe.glass,
    garnish: recipe.garnish,
    tags: recipe.tags,
    serves: recipe.serves,
    dilutionPct: recipe.dilutionPct,
    sourceUrl: recipe.sourceUrl,
    lines: figures.lines.map(line => presentLine(line, context)),
    volumePerServe: format.volume(figures.dilutedMl.div(recipe.serves)),
    ...presentStrength(figures.strength, format),
    allergens: allergenNote(figures.allergens),
    ...presentCosts(context, {
      perServe: formatCost(figures.costPerServe, format),
      missingData: presentFlags(figures.flags),
    }),
  };
}

export function readPrep(
  chatContext: ChatContext,
  { prepId }: ReadToolInput<'readPrep'>,
) {
  const prep = getRecord(chatContext, 'prep', prepId);
  const context = getRecordContext(chatContext, prep);
  const { format } = context;
  const figures = prepFigures(prep, context);
  return {
    ...presentIdentity(prep, context),
    type: prep.type,
    method: prep.method,
    yield: format.volume(prep.yieldMl),
    container: format.size(prep.containerMl, 'ml'),
    shelfLifeDays: prep.shelfLifeDays,
    lines: figures.lines.map(line => presentLine(line, context)),
    abv: format.abv(figures.strength),
    allergens: allergenNote(figures.allergens),
    ...presentCosts(context, {
      total: formatCost(figures.cost, format),
      perLitre: formatCost(figures.costPerLitre, format),
      missingData: presentFlags(figures.flags),
    }),
  };
}
