import { findRecord, requireRecord } from './lookup';
import { callTool, type Prompt, type Script } from './script';
import {
  formatBullets,
  formatMissingData,
  joinParagraphs,
  removeArticle,
} from './text';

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
    `Each serve is ${recipe.volumePerServe} at ${recipe.abv} ABV. ${recipe.costsHidden ?? `Cost: ${recipe.costs?.perServe}.`}`,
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
