import { USUAL_TARGET_PCT } from '../../../shared/bar/listEdits';
import {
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
import { findNumber, formatBullets, joinParagraphs } from './text';

const PRICED_RECIPE_COUNT = 5;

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
  return `For a pour cost of ${targetPourCostPct}%:\n${formatBullets(rows)}`;
}

function* proposeMenuPrices(
  listId: string,
  targetPourCostPct?: string,
): Script {
  const { name, kind, costs, costsHidden } = yield* callTool('readList', {
    listId,
    targetPourCostPct,
  });
  if (!costs) {
    return `I can’t price ${name}. ${costsHidden}`;
  }
  if (kind !== 'menu') {
    return `${name} is a list. Make it a menu to give it prices.`;
  }
  const result = (yield* proposeAction('menuPrices', {
    listId,
    targetPourCostPct,
  })) as SuggestedPricesResult;
  const skippedNames = result.skippedForIncompleteCost.items;
  return joinParagraphs(
    result.proposedCount > 0
      ? `These prices bring ${name} to a pour cost of ${costs.targetPourCost}. They cover ingredients only.`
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
