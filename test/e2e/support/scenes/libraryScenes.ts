import type { Fixture } from './fixture';
import { fillField, pressButton, type Scene, selectRadio } from './scene';

export function createRecipeScenes({ getId }: Fixture): Scene[] {
  const params = { recipeId: getId('negroni') };
  const recipe = { route: 'Recipe', params } as const;
  const prepParams = { prepId: getId('sugarSyrup') };
  const prep = { route: 'Prep', params: prepParams } as const;
  return [
    { route: 'Library', expectedText: /ABV|%/ },
    { route: 'Library', params: { screen: 'Lists' }, expectedText: /drinks/ },
    { route: 'Library', params: { screen: 'Preps' }, expectedText: /litre/ },
    { route: 'Library', steps: [pressButton('Add')], expectedText: 'New prep' },
    { ...recipe, expectedText: 'Service view' },
    { ...recipe, steps: [pressButton('Scale')], expectedText: /^Scale ./ },
    { ...recipe, steps: [pressButton('Share')], expectedText: 'QR code' },
    {
      ...recipe,
      steps: [pressButton('Add to list')],
      expectedText: /New list/,
    },
    { route: 'RecipeEditor', params, expectedText: 'Edit recipe' },
    {
      route: 'RecipeEditor',
      steps: [pressButton('Save')],
      expectedText: /^(Enter|Give)/,
    },
    {
      route: 'RecipeEditor',
      steps: [pressButton('Add ingredient')],
      expectedText: 'Absinthe',
    },
    {
      route: 'Service',
      params: { listId: getId('menu') },
      expectedText: /^1 of/,
    },
    { ...prep, expectedText: 'Scale and export' },
    {
      ...prep,
      steps: [pressButton('Scale and export')],
      expectedText: /prep sheet/i,
    },
    { route: 'PrepEditor', params: prepParams, expectedText: 'Edit prep' },
  ];
}

export function createMenuScenes({ getId }: Fixture): Scene[] {
  const params = { listId: getId('menu') };
  const menu = { route: 'List', params } as const;
  const listParams = { listId: getId('training') };
  const eventParams = { eventId: getId('event') };
  const event = { route: 'Event', params: eventParams } as const;
  return [
    { ...menu, expectedText: 'Export menu' },
    {
      ...menu,
      steps: [pressButton('Edit menu')],
      expectedText: 'Target pour cost',
    },
    { ...menu, steps: [pressButton('More')], expectedText: 'Delete menu' },
    { route: 'List', params: listParams, expectedText: 'Recipe book' },
    {
      route: 'List',
      params: listParams,
      steps: [pressButton('Add drinks')],
      expectedText: 'Add drinks',
    },
    { route: 'ArrangeList', params, expectedText: 'Done' },
    {
      route: 'ArrangeList',
      params: listParams,
      steps: [pressButton(/^Remove /)],
      expectedText: 'Undo',
    },
    {
      route: 'CostGaps',
      params: { recipeIds: [getId('sazerac')], currency: 'GBP' },
      expectedText: 'Absinthe',
    },
    { route: 'Events', expectedText: 'Upcoming' },
    { ...event, expectedText: 'Export event pack' },
    { ...event, steps: [selectRadio('Batch')], expectedText: 'each pour' },
    { route: 'EventEditor', params: eventParams, expectedText: 'Edit event' },
  ];
}

const PRICE_ROWS =
  'Name\tSize\tPrice\tABV\nNavy gin\t70cl\t£31.50\t57\nTotal\t\t£31.50\t';

export function createPantryScenes({ getId }: Fixture): Scene[] {
  const params = { productId: getId('gin') };
  const readRows = [
    fillField(/paste rows/, PRICE_ROWS),
    pressButton('Read these rows'),
  ];
  return [
    { route: 'Pantry', expectedText: 'Spirit' },
    { route: 'Product', params, expectedText: /Used in/ },
    { route: 'ProductEditor', params, expectedText: 'Edit product' },
    { route: 'Duplicates', expectedText: 'Same name' },
    {
      route: 'Duplicates',
      steps: [pressButton(/^Review /)],
      expectedText: /^Merge 2/,
    },
    { route: 'ImportPrices', expectedText: 'Choose a file' },
    { route: 'ImportPrices', steps: readRows, expectedText: 'Continue' },
    {
      route: 'ImportPrices',
      steps: [...readRows, pressButton('Continue')],
      expectedText: 'Import 1 product',
    },
  ];
}
