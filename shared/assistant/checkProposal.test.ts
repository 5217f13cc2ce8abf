import { z } from 'zod';
import { line, recipe } from '../../test/support/barRecords';
import { createProposalRecords } from '../../test/support/proposalRecords';
import { libraryOf } from '../records/library';
import { checkProposal } from './checkProposal';
import { PROPOSAL_INPUT_SCHEMAS } from './proposals';

const records = createProposalRecords();
const { gin, cordial, negroni, gimlet, menu } = records;
const TEAMS = [
  { id: 'viewed', role: 'viewer' },
  { id: 'edited', role: 'editor' },
];

const checkAction = (action, ...overrides) =>
  checkProposal(
    { id: 'proposal-1', action },
    {
      library: libraryOf([...Object.values(records), ...overrides]),
      currency: 'GBP',
      teams: TEAMS,
    },
  );
const createLine = fields => ({ amount: '50', unit: 'ml', ...fields });
const createRecipeAction = (lineFields, fields = {}) => ({
  kind: 'recipe',
  name: 'Highball',
  method: 'Build.',
  dilutionPct: '0',
  lines: [createLine(lineFields)],
  ...fields,
});
const createEventAction = (...shares) => ({
  kind: 'event',
  name: 'Wedding',
  date: '2027-06-12',
  guests: 100,
  drinksPerGuest: '2',
  mix: [negroni, gimlet].map(({ id }, index) => ({
    recipeId: id,
    sharePct: shares[index],
    pricePerDrink: '10',
  })),
});
const GARNISH_CHANGE = {
  kind: 'recipeChange',
  recipeId: negroni.id,
  garnish: 'Lemon twist',
};

test.each(Object.entries(PROPOSAL_INPUT_SCHEMAS))(
  'the %s schema converts to a described JSON Schema',
  (_kind, schema) => {
    expect(z.toJSONSchema(schema)).toMatchObject({
      type: 'object',
      description: expect.any(String),
    });
  },
);

test.each([
  [
    'an unknown product id',
    createRecipeAction({ pantryItemId: 'missing' }),
    /No product has id "missing"/,
  ],
  [
    'a line with two ingredients',
    createRecipeAction({ pantryItemId: gin.id, freeText: 'Gin' }),
    /exactly one/,
  ],
  [
    'an alcohol-free claim with a spirit',
    createRecipeAction(
      { pantryItemId: gin.id, abv: '0' },
      { alcoholFree: true },
    ),
    /alcoholFree/,
  ],
  [
    'an alcohol-free claim with an unknown ABV',
    createRecipeAction({ freeText: 'House mix' }, { alcoholFree: true }),
    /alcoholFree/,
  ],
  [
    'an alcohol-free claim with a free-text spirit at 0%',
    createRecipeAction(
      { freeText: 'White rum', abv: '0' },
      { alcoholFree: true },
    ),
    /alcoholFree/,
  ],
  [
    'a saved cocktail as the alcohol-free option',
    {
      kind: 'menu',
      name: 'Spring',
      drinks: [{ recipeId: negroni.id, alcoholFree: true }],
    },
    /alcoholFree/,
  ],
  [
    'a menu drink with no recipe',
    { kind: 'menu', name: 'Spring', drinks: [{ price: '9' }] },
    /exactly one/,
  ],
  [
    'a duplicate recipe id',
    { kind: 'list', name: 'Spring', recipeIds: [gimlet.id, gimlet.id] },
    /more than once/,
  ],
  ['shares that do not total 100', createEventAction('50', '40'), /totals 90/],
  [
    'a price for a drink that is not on the menu',
    {
      kind: 'menuPrices',
      listId: menu.id,
      prices: [{ recipeId: gimlet.id, price: '9' }],
    },
    /not on the menu/,
  ],
  [
    'a spec sheet of a prep',
    { kind: 'export', document: 'specSheet', recordId: cordial.id },
    /No recipe/,
  ],
])('rejects %s', (_description, action, expectedProblem) => {
  expect(checkAction(action).problem).toMatch(expectedProblem);
});

test('rejects a change to a deleted recipe', () => {
  expect(
    checkAction(GARNISH_CHANGE, { ...negroni, deleted: true }).userMessage,
  ).toBe('Negroni has been deleted.');
});

test('rejects a change by a viewer', () => {
  expect(
    checkAction(GARNISH_CHANGE, { ...negroni, teamId: 'viewed' }).problem,
  ).toMatch(/read-only/);
});

test('rejects a private recipe on a team list', () => {
  const action = {
    kind: 'listAddition',
    listId: menu.id,
    recipeIds: [gimlet.id],
  };
  expect(checkAction(action, { ...menu, teamId: 'edited' }).problem).toMatch(
    /outside the team/,
  );
});

test('rejects a private prep in a team recipe', () => {
  const action = {
    ...GARNISH_CHANGE,
    lines: [createLine({ prepId: cordial.id })],
  };
  expect(checkAction(action, { ...negroni, teamId: 'edited' }).problem).toMatch(
    /outside the team/,
  );
});

test('a menu creates its new recipes and lists them with the saved ones', () => {
  const newRecipe = createRecipeAction({ freeText: 'Ginger beer', abv: '0' });
  const { edits } = checkAction({
    kind: 'menu',
    name: 'Spring',
    drinks: [
      { recipeId: negroni.id, price: '12' },
      { newRecipe, alcoholFree: true },
    ],
  });
  expect(edits.map(edit => edit.after)).toMatchObject([
    { name: 'Highball', origin: 'ai' },
    {
      kind: 'menu',
      entries: [{ id: negroni.id, price: '12' }, { id: edits[0].after.id }],
    },
  ]);
});

test('a changed line keeps its id and allergens', () => {
  const orgeat = line(15, {
    freeText: 'Orgeat',
    abv: '0',
    allergens: ['nuts'],
  });
  const maiTai = recipe([orgeat]);
  const action = {
    kind: 'recipeChange',
    recipeId: maiTai.id,
    lines: [createLine({ freeText: 'Orgeat' })],
  };
  expect(checkAction(action, maiTai).target.after.lines).toEqual([
    { ...orgeat, amount: '50' },
  ]);
});

test('a change that the recipe already has produces no edits', () => {
  expect(
    checkAction({ ...GARNISH_CHANGE, garnish: negroni.garnish }).edits,
  ).toEqual([]);
});

test('the fingerprint ignores sync metadata', () => {
  const synced = { ...negroni, version: 4, ownerId: 'user-1' };
  expect(checkAction(GARNISH_CHANGE, synced).baseFingerprint).toBe(
    checkAction(GARNISH_CHANGE).baseFingerprint,
  );
});
