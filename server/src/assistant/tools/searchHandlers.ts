import { recipeFigures } from '../../../../shared/bar/figures';
import { listedDrinks } from '../../../../shared/bar/menus';
import { searchByName, searchRecipes } from '../../../../shared/bar/search';
import { dotted } from '../../../../shared/documents/wording';
import { describeRecipe } from '../../../../shared/ingredients/describeRecipe';
import { liveByName } from '../../../../shared/records/names';
import type {
  BarRecord,
  Library,
  Product,
  Recipe,
} from '../../../../shared/records/types';
import {
  type ChatContext,
  getRecord,
  getRecordContext,
  type RecordContext,
} from '../chatContext';
import type { ReadToolInput } from './definitions';
import { paginateRows } from './paginate';
import { formatCost, presentIdentity } from './presenters';

const MAX_SUMMARY_INGREDIENTS = 8;
const MAX_SPEC_COUNT = 6;

function summarizeRecipe(recipe: Recipe, context: RecordContext) {
  const { format, canSeeCosts } = context;
  const { lines, strength, costPerServe } = recipeFigures(recipe, context);
  const names = lines.slice(0, MAX_SUMMARY_INGREDIENTS).map(line => line.name);
  return dotted(
    names.join(', ') + (lines.length > names.length ? ', …' : ''),
    strength.alcoholFree ? 'alcohol-free' : `${format.abv(strength)} ABV`,
    canSeeCosts && `cost ${formatCost(costPerServe, format)}`,
  );
}

const summarizeProduct = (
  product: Product,
  { format, canSeeCosts }: RecordContext,
) =>
  dotted(
    product.category,
    product.abv === null ? 'ABV unknown' : `${format.percent(product.abv)} ABV`,
    format.productPrice(product) ?? format.productSize(product),
    canSeeCosts && product.price === null && 'no price',
    product.priceIsEstimate && 'price is an estimate',
    product.allergens.length > 0 && `contains ${product.allergens.join(', ')}`,
  );

function summarizeRecord(record: BarRecord, context: RecordContext) {
  const { format, library } = context;
  switch (record.entity) {
    case 'recipe':
      return summarizeRecipe(record, context);
    case 'product':
      return summarizeProduct(record, context);
    case 'prep':
      return dotted(record.type, `makes ${format.volume(record.yieldMl)}`);
    case 'list':
      return dotted(
        record.kind,
        format.count(listedDrinks(record, library).length, 'drink'),
      );
    case 'event':
      return dotted(record.date, format.count(record.guests, 'guest'));
  }
}

function findRecords(
  library: Library,
  {
    entity,
    query = '',
    tag,
    alcoholFree,
    listKind,
  }: ReadToolInput<'searchLibrary'>,
): readonly BarRecord[] {
  if (entity === 'recipe') {
    return searchRecipes(library, { query, tag, alcoholFree });
  }
  return searchByName(liveByName<BarRecord>(library[entity]), query).filter(
    record => !listKind || record.entity !== 'list' || record.kind === listKind,
  );
}

export const searchLibrary = (
  context: ChatContext,
  input: ReadToolInput<'searchLibrary'>,
) =>
  paginateRows(
    findRecords(context.library, input),
    record => {
      const recordContext = getRecordContext(context, record);
      return {
        ...presentIdentity(record, recordContext),
        summary: summarizeRecord(record, recordContext),
      };
    },
    input.offset,
  );

export async function findPublishedSpecs(
  context: ChatContext,
  { recipeId, query = '' }: ReadToolInput<'findPublishedSpecs'>,
) {
  const { specFinder, library, format } = context;
  const specs = await (recipeId
    ? specFinder.findForDescription(
        describeRecipe(getRecord(context, 'recipe', recipeId), library),
        MAX_SPEC_COUNT,
      )
    : specFinder.searchSpecs(query, MAX_SPEC_COUNT));
  return specs.map(spec => ({
    title: spec.title,
    sourceTitle: spec.sourceTitle,
    sourceUrl: spec.sourceUrl,
    glass: spec.glass,
    technique: spec.technique,
    dilutionPct: String(spec.dilutionPct),
    lines: spec.lines.map(({ name, amount, unit, amountText, isOptional }) =>
      [
        amount === null
          ? amountText
          : format.amount({ amount: String(amount), unit }),
        name,
        isOptional && '(optional)',
      ]
        .filter(Boolean)
        .join(' '),
    ),
  }));
}
