import { draftList } from '../../../shared/records/drafts';
import { startAiTestServer } from '../../../test/support/aiTestServer';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import {
  runChatTool,
  sendChatMessage,
  syncRecords,
  updateSettings,
} from '../../../test/support/chatRequests';
import { eventOf } from '../../../test/support/eventRecords';

const gin = product('Gin', { size: '1000', price: '40' });
const vermouth = product('Dry vermouth', { abv: '18' });
const rum = product('Rum', { price: '21' });
const mezcal = product('Mezcal', { priceIsEstimate: true });
const infusion = prep('Tea gin', [line(700, gin)], { yieldMl: '600' });
const martini = recipe([line(60, gin), line(10, vermouth)], {
  name: 'Martini',
  dilutionPct: '20',
});
const punch = recipe([line(500, rum)], { name: 'Punch', serves: 10 });
const rumNeat = recipe([line(50, rum)], { name: 'Rum neat' });
const single = recipe([line(50, gin)], { name: 'Single' });
const large = recipe([line('62.5', gin)], { name: 'Large' });
const paloma = recipe([line(50, mezcal), line(100, 'Grapefruit soda')], {
  name: 'Paloma',
});
const menu = draftList({
  name: 'House menu',
  kind: 'menu',
  currency: 'GBP',
  targetPourCostPct: '20',
  entries: [
    { id: single.id, order: 0, price: '10' },
    { id: large.id, order: 1, price: '5' },
    { id: paloma.id, order: 2 },
  ],
});
const party = eventOf(30, [rumNeat], {
  expenses: [{ id: 'staff', order: 0, label: 'Staff', amount: '100' }],
});

let server;
let user;
beforeAll(async () => {
  server = await startAiTestServer();
  user = await server.createUser(100);
  await updateSettings(user, { currency: 'GBP' });
  await syncRecords(user, [gin, vermouth, rum, mezcal, infusion]);
  await syncRecords(user, [martini, punch, rumNeat, single, large, paloma]);
  await syncRecords(user, [menu, party]);
});
afterAll(() => server.close());

const runTool = (name, input) => runChatTool(server.model, user, name, input);

test('batches a recipe by volume', async () => {
  const { result } = await runTool('calculate_recipe_batch', {
    recipeId: martini.id,
    target: { mode: 'volume', amount: '9.8', unit: 'l' },
  });

  expect(result.lines[0]).toEqual({
    name: 'Gin',
    amount: '7,000 ml',
    bottles: '7 bottles of 1,000 ml',
  });
  expect(result.water).toBe('1,633.3 ml');
});

test('batches a recipe by the quantity of one ingredient', async () => {
  const { result } = await runTool('calculate_recipe_batch', {
    recipeId: punch.id,
    target: {
      mode: 'ingredient',
      lineId: punch.lines[0].id,
      amount: '70',
      unit: 'cl',
    },
  });

  expect(result.serves).toBe('14 serves');
});

test('rejects a weight as a batch volume', async () => {
  const { error } = await runTool('calculate_prep_batch', {
    prepId: infusion.id,
    volume: { amount: '2', unit: 'kg' },
  });

  expect(error).toContain('Invalid amount or unit');
});

test('batches a prep by its yield', async () => {
  const { result } = await runTool('calculate_prep_batch', {
    prepId: infusion.id,
    volume: { amount: '2500', unit: 'ml' },
  });

  expect(result).toMatchObject({
    lines: [{ amount: '2,916.7 ml' }],
    containerCount: 4,
  });
});

test('calculates a menu’s pour cost over its priced drinks', async () => {
  const { result } = await runTool('read_list', { listId: menu.id });

  expect(result.costs).toMatchObject({ pourCost: '30.0%', overTargetCount: 1 });
});

test('marks a price that comes from an incomplete, estimated cost', async () => {
  const { result } = await runTool('calculate_prices', {
    recipeIds: [paloma.id],
    targetPourCostPct: '20',
  });

  expect(result[0].costs).toMatchObject({
    suggestedPrice: { text: '~£10.00+ (incomplete, estimate)' },
    missingData: expect.arrayContaining(['Grapefruit soda: Not in the Pantry']),
  });
});

test('proposes target prices only for drinks with a complete cost', async () => {
  const { result, proposals } = await runTool('propose_menu_prices', {
    listId: menu.id,
    targetPourCostPct: '22',
  });

  expect(proposals[0].action.prices).toEqual([
    { recipeId: single.id, price: '9.1' },
    { recipeId: large.id, price: '11.35' },
  ]);
  expect(result.skippedForIncompleteCost.items).toEqual(['Paloma']);
});

test('plans a saved event', async () => {
  const { result } = await runTool('calculate_event_plan', {
    eventId: party.id,
  });

  expect(result.shopping.items).toEqual([
    { name: 'Rum', needed: '1,500 ml', toBuy: '3 × 700 ml' },
  ]);
  expect(result.costs).toMatchObject({
    toBuy: '£63.00',
    poured: '£45.00',
    profit: '£200.00',
    profitAfterIngredients: '£137.00',
  });
});

test('plans an unsaved event and reports its rounding', async () => {
  const { result } = await runTool('calculate_event_plan', {
    guests: 125,
    drinksPerGuest: '2',
    mix: [
      { recipeId: single.id, sharePct: '33', pricePerDrink: '10' },
      { recipeId: large.id, sharePct: '33', pricePerDrink: '10' },
      { recipeId: martini.id, sharePct: '34', pricePerDrink: '10' },
    ],
  });

  expect(result.drinks.items.map(drink => drink.count)).toEqual([83, 83, 85]);
  expect(result.notes).toEqual([expect.stringContaining('come to 251')]);
});

test('finds published specs with their sources', async () => {
  const { result } = await runTool('find_published_specs', {
    recipeId: martini.id,
  });

  expect(result[0]).toMatchObject({
    title: expect.stringContaining('Martini'),
    sourceUrl: expect.stringMatching(/^https:/),
  });
});

test('formats figures in the account’s unit and currency and the phone’s locale', async () => {
  const otherUser = await server.createUser();
  const vodka = product('Vodka', { currency: 'EUR' });
  await syncRecords(otherUser, [
    vodka,
    recipe([line('0.125', vodka, 'oz')], { name: 'Rinse' }),
  ]);
  await updateSettings(otherUser, { unit: 'oz', currency: 'EUR' });

  const { assistantMessage } = await sendChatMessage(
    otherUser,
    'Batch Rinse for 80 serves',
    {
      locale: { tag: 'de-DE', decimalSeparator: ',' },
    },
  );

  expect(assistantMessage.text).toContain('10 oz Vodka');
  expect(assistantMessage.text).toMatch(/\d+,\d\d\s€/);
});
