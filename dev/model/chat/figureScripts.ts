import { USUAL_TARGET_PCT } from '../../../shared/bar/listEdits';
import {
  findRecord,
  type FoundRecord,
  requireFirstRecipeIds,
  requireRecord,
} from './lookup';
import {
  callTool,
  type Prompt,
  proposeAction,
  type Script,
  type SuggestedPricesResult,
} from './script';
import {
  findCount,
  findNumber,
  findVolumeMl,
  formatBullets,
  formatMissingData,
  joinParagraphs,
  removeArticle,
  removeQuantities,
} from './text';

const DEFAULT_SERVES = 20;
const DEFAULT_PREP_ML = '1000';
const PRICED_RECIPE_COUNT = 5;

const formatLines = (lines: { name: string; amount: string }[]) =>
  formatBullets(lines.map(line => `${line.amount} ${line.name}`));

function* describePrepBatch(prepId: string, ml: string): Script {
  const batch = yield* callTool('batchPrep', {
    prepId,
    volume: { amount: ml, unit: 'ml' },
  });
  return joinParagraphs(
    `For ${batch.volume} of ${batch.name}:\n${formatLines(batch.lines)}`,
    batch.costs && `It costs ${batch.costs.total}.`,
    formatMissingData(batch.costs?.missingData),
  );
}

export function* describeBatch(prompt: Prompt, subject = ''): Script {
  const name = removeQuantities(subject).replace(
    /^a recipe$| (?:at|with) \S+% dilution$/i,
    '',
  );
  const record = yield* requireRecord(['recipe', 'prep'], name);
  const ml = findVolumeMl(prompt);
  if (record.entity === 'prep') {
    return yield* describePrepBatch(record.id, ml ?? DEFAULT_PREP_ML);
  }
  const batch = yield* callTool('batchRecipe', {
    recipeId: record.id,
    target: ml
      ? { mode: 'volume', amount: ml, unit: 'ml' }
      : { mode: 'serves', serves: Number(findCount(prompt) ?? DEFAULT_SERVES) },
    dilutionPct: findNumber(prompt, '% dilution'),
  });
  const lines = [
    ...batch.lines,
    { name: `water (${batch.dilution} dilution)`, amount: batch.water },
  ];
  const additions = batch.addAtService
    .map(line => `${line.perServe} ${line.name}`)
    .join(' and ');
  return joinParagraphs(
    `${batch.name}, ${batch.serves}:\n${formatLines(lines)}`,
    `That makes ${batch.batchVolume}. Pour ${batch.pourPerServe} for each drink${additions && `, then add ${additions}`}.`,
    batch.costs &&
      `It costs ${batch.costs.total}, or ${batch.costs.perServe} a serve.`,
    formatMissingData(batch.costs?.missingData),
  );
}

function* describeRecipePrices(
  recipeIds: string[],
  targetPourCostPct = USUAL_TARGET_PCT,
): Script {
  const recipes = yield* callTool('priceRecipes', {
    recipeIds,
    targetPourCostPct,
  });
  const rows = recipes.map(
    ({ name, costs, costsHidden }) =>
      `${name}: ${costsHidden ?? costs?.suggestedPrice?.text ?? 'no ingredient has a price yet'}`,
  );
  return `For a ${targetPourCostPct}% pour cost:\n${formatBullets(rows)}`;
}

function* proposeMenuPrices(
  listId: string,
  targetPourCostPct?: string,
): Script {
  const { name, costs, costsHidden } = yield* callTool('readList', {
    listId,
    targetPourCostPct,
  });
  if (!costs) {
    return `I can’t price ${name}. ${costsHidden}`;
  }
  const result = (yield* proposeAction('menuPrices', {
    listId,
    targetPourCostPct,
  })) as SuggestedPricesResult;
  const skippedNames = result.skippedForIncompleteCost.items;
  return joinParagraphs(
    result.proposedCount > 0
      ? `These prices bring ${name} to a ${costs.targetPourCost} pour cost. They cover ingredients only.`
      : `I have no new prices to suggest for ${name}.`,
    skippedNames.length > 0 &&
      `Left out, because the cost is incomplete: ${skippedNames.join(', ')}.`,
    result.countLeftForNextRequest > 0 &&
      `Apply these and ask again for the other ${result.countLeftForNextRequest}.`,
  );
}

function* findFirstMenu(): Script<FoundRecord | undefined> {
  const { items } = yield* callTool('searchLibrary', {
    entity: 'list',
    listKind: 'menu',
  });
  return items[0] && { ...items[0], entity: 'list' };
}

export function* suggestPrices(prompt: Prompt, subject = ''): Script {
  const targetPct = findNumber(prompt, '%');
  const name = subject
    .replace(
      /(?:^| at | for )(?:an? |its )?(?:target |\S+% )?pour cost.*| at \S+%$/i,
      '',
    )
    .replace(/^(?:my|the|a) menu$/i, '');
  const record = yield* name
    ? requireRecord(['list', 'recipe'], name)
    : findFirstMenu();
  if (record?.entity === 'list') {
    return yield* proposeMenuPrices(record.id, targetPct);
  }
  const recipeIds = record
    ? [record.id]
    : yield* requireFirstRecipeIds(PRICED_RECIPE_COUNT);
  return yield* describeRecipePrices(recipeIds, targetPct);
}

function* describeList(listId: string): Script {
  const { name, drinks, costs, costsHidden } = yield* callTool('readList', {
    listId,
  });
  const rows = drinks.items.map(drink =>
    [
      drink.name,
      drink.costs && `costs ${drink.costs.perServe}`,
      drink.price && `sells at ${drink.price.text}`,
      drink.costs?.isOverTarget && 'over target',
    ]
      .filter(Boolean)
      .join(', '),
  );
  return joinParagraphs(
    `${name}:\n${formatBullets(rows)}`,
    drinks.nextOffset !== undefined &&
      `Those are the first ${rows.length} of ${drinks.totalCount}.`,
    costs &&
      drinks.items.some(drink => drink.price) &&
      `The pour cost is ${costs.pourCost}.`,
    costsHidden,
  );
}

export function* describeRecord(_prompt: Prompt, name = ''): Script {
  const record = yield* requireRecord(['recipe', 'list'], name);
  if (record.entity === 'list') {
    return yield* describeList(record.id);
  }
  const recipe = yield* callTool('readRecipe', { recipeId: record.id });
  return joinParagraphs(
    `${recipe.name}:\n${formatBullets(recipe.lines.map(line => line.text))}`,
    `Each serve is ${recipe.volumePerServe} at ${recipe.abv} ABV. ${recipe.costsHidden ?? `It costs ${recipe.costs?.perServe}.`}`,
    formatMissingData(recipe.costs?.missingData),
  );
}

export function* describeVariations(_prompt: Prompt, name = ''): Script {
  const recipe = yield* findRecord(['recipe'], name);
  const specs = yield* callTool(
    'findPublishedSpecs',
    recipe ? { recipeId: recipe.id } : { query: removeArticle(name) },
  );
  return (
    joinParagraphs(
      ...specs.map(
        spec => `${spec.title}: ${spec.lines.join(', ')}\n${spec.sourceUrl}`,
      ),
    ) || `I found no published specs for “${name}”.`
  );
}
