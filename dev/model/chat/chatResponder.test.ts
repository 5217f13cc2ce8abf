import { startAiTestServer } from '../../../test/support/aiTestServer';
import {
  sendChatMessage,
  syncRecords,
  updateSettings,
} from '../../../test/support/chatRequests';
import { sampleBar } from '../../samples/sampleBar';

let server;
let sampleUser;
let emptyUser;
beforeAll(async () => {
  server = await startAiTestServer();
  sampleUser = await server.createUser(100);
  emptyUser = await server.createUser(100);
  await updateSettings(sampleUser, { currency: 'GBP' });
  await syncRecords(sampleUser, sampleBar());
});
afterAll(() => server.close());

async function getAnswer(user, message) {
  const { assistantMessage } = await sendChatMessage(user, message);
  return {
    text: assistantMessage.text,
    actions: assistantMessage.proposedActions.map(({ action }) => action),
  };
}

test.each([
  [
    'Create a recipe with bourbon',
    { kind: 'recipe', name: 'House Bourbon Sour' },
  ],
  [
    'Create a menu with an alcohol-free option, around gin',
    { kind: 'menu', name: 'Gin menu' },
  ],
  [
    'Create a menu with an alcohol-free option, from my Negroni',
    { kind: 'menu', name: 'Negroni menu' },
  ],
  [
    'Change the garnish of Negroni to Lemon twist',
    { kind: 'recipeChange', garnish: 'Lemon twist' },
  ],
  [
    'Create a list called Summer with Negroni and Daiquiri',
    { kind: 'list', recipeIds: { length: 2 } },
  ],
  ['Add Negroni to New starter training', { kind: 'listAddition' }],
  ['Price House menu at 20%', { kind: 'menuPrices', targetPourCostPct: '20' }],
  [
    'Suggest menu prices for House menu at a pour cost of 18.5%',
    { kind: 'menuPrices', targetPourCostPct: '18.5' },
  ],
  [
    'Suggest menu prices for House menu at its target pour cost',
    { kind: 'menuPrices' },
  ],
  ['Create a honey syrup', { kind: 'prep', name: 'Honey syrup' }],
  [
    'Create a house prep: Ginger syrup, about 1,500 ml',
    { kind: 'prep', name: 'Ginger syrup', yieldMl: '1500' },
  ],
  [
    'Create a house prep: Lime cordial, about 24 oz',
    { kind: 'prep', type: 'cordial' },
  ],
  [
    'Plan an event for 1,000 guests with House menu',
    { kind: 'event', guests: 1000, date: '2027-06-15', mix: { length: 8 } },
  ],
  [
    'Plan an event for 100 guests with Negroni and Daiquiri',
    { kind: 'event', mix: [{ sharePct: '50' }, { sharePct: '50' }] },
  ],
  ['Export the spec sheet for Negroni', { document: 'specSheet' }],
  ['Export the recipe book for House menu', { document: 'recipeBook' }],
  ['Export the prep sheet for Sugar syrup', { document: 'prepSheet' }],
])('proposes an action for "%s"', async (message, expectedAction) => {
  expect(await getAnswer(sampleUser, message)).toMatchObject({
    actions: [expectedAction],
  });
});

test.each([
  ['Batch Negroni for 30', '900 ml Campari'],
  ['Batch 2 litres of Negroni', 'That makes 2,000 ml'],
  ['Batch Sugar syrup to 3 l', 'For 3,000 ml of Sugar syrup'],
  ['Batch Zombie for 10 serves', 'I couldn’t find “Zombie”'],
  ['What does a Sazerac cost?', 'Absinthe: Add a price'],
  ['Review House menu', 'sells at £10.00'],
  ['Find variations of Negroni', 'https://'],
  ['Tell me a joke', 'I’m a stand-in'],
])('answers "%s" with text alone', async (message, expectedText) => {
  expect(await getAnswer(sampleUser, message)).toEqual({
    text: expect.stringContaining(expectedText),
    actions: [],
  });
});

describe('with an empty library', () => {
  test.each([
    ['Create a menu with an alcohol-free option', 'menu'],
    ['Create a house prep', 'prep'],
  ])('proposes an action for "%s"', async (message, kind) => {
    expect(await getAnswer(emptyUser, message)).toMatchObject({
      actions: [{ kind }],
    });
  });

  test.each([
    'Batch a recipe for 20 serves',
    'Suggest menu prices for a 20% pour cost',
    'Plan an event for 100 guests',
  ])('says that "%s" needs a recipe', async message => {
    expect((await getAnswer(emptyUser, message)).text).toContain(
      'no recipes yet',
    );
  });
});
