import { add, remove } from '../../../shared/records/edits';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam, createTestUser } from '../../../test/support/testTeam';

const gin = product('Tanqueray No. Ten 70cl');
const campari = product('Campari Bitter');
const vermouth = product('Cocchi Vermouth di Torino');
const batch = prep('Red batch', [line(500, campari), line(500, vermouth)]);
const teamRecipe = recipe([line(30, gin), line(60, batch)], {
  name: 'The Count',
});
const privateRecipe = recipe([line(60, 'White rum')]);
const deletedRecipe = recipe([line(60, 'Vodka')]);

let server;
let users;
beforeAll(async () => {
  server = await startTestServer();
  const team = await createTestTeam(server);
  const { owner, editor, viewer } = team;
  const removedMember = await createTestUser(server);
  await team.addMember(removedMember, 'editor');
  await team.shareRecords(owner, [gin, campari, vermouth, batch, teamRecipe]);
  await team.removeMember(removedMember);
  owner.phone.commit(add(privateRecipe), add(deletedRecipe));
  await owner.phone.sync();
  owner.phone.commit(remove(deletedRecipe));
  await owner.phone.sync();
  users = {
    owner,
    editor,
    viewer,
    removedMember,
    nonMember: await server.register(),
    signedOut: {},
  };
});
afterAll(() => server.close());

const getVariations = (query, role = 'signedOut') =>
  server.request('GET', `/variations?${query}`, { token: users[role].token });

test.each([
  ['owner', 200, 200],
  ['editor', 200, 404],
  ['viewer', 200, 404],
  ['removedMember', 404, 404],
  ['nonMember', 404, 404],
  ['signedOut', 401, 401],
])(
  '%s gets %i for a team recipe and %i for a private one',
  async (role, teamStatus, privateStatus) => {
    const teamReply = await getVariations(`recipeId=${teamRecipe.id}`, role);
    const privateReply = await getVariations(
      `recipeId=${privateRecipe.id}`,
      role,
    );
    expect([teamReply.status, privateReply.status]).toEqual([
      teamStatus,
      privateStatus,
    ]);
  },
);

test('an unreadable recipe is indistinguishable from a missing one', async () => {
  const unreadable = await getVariations(
    `recipeId=${teamRecipe.id}`,
    'nonMember',
  );
  const missing = await getVariations('recipeId=missing', 'nonMember');
  expect(unreadable.body).toEqual(missing.body);
});

test('a deleted recipe returns 404', async () => {
  const { status } = await getVariations(
    `recipeId=${deletedRecipe.id}`,
    'owner',
  );
  expect(status).toBe(404);
});

test('a synced recipe is ranked by its brands and the contents of its preps', async () => {
  const { body } = await getVariations(
    `recipeId=${teamRecipe.id}&limit=5`,
    'viewer',
  );
  expect(body.map(spec => spec.title)).toEqual(
    expect.arrayContaining(['Negroni', 'Boulevardier']),
  );
});

test('a name and one ingredient return a full spec without a token', async () => {
  const { body } = await getVariations(
    'name=Fernandito&ingredients=Fernet-Branca&limit=1',
  );
  expect(body).toEqual([
    {
      id: expect.any(String),
      title: 'Fernandito',
      sourceTitle: 'International Bartenders Association',
      sourceUrl: 'https://iba-world.com/iba-cocktail/fernandito/',
      family: 'Highball',
      glass: 'Highball',
      technique: 'Built',
      dilutionPct: 11,
      lines: [
        { name: 'Fernet', amount: 50, unit: 'ml', abv: 39 },
        { name: 'Cola', amount: null, unit: 'ml', amountText: 'top', abv: 0 },
      ],
    },
  ]);
});

test('an empty query lists the first 20 specs', async () => {
  expect((await getVariations('')).body).toHaveLength(20);
});

test('an invalid token returns 401', async () => {
  const { status } = await server.request('GET', '/variations', {
    token: 'unknown',
  });
  expect(status).toBe(401);
});

test.each([
  ['limit', 'limit=0'],
  ['limit', 'limit=51'],
  ['limit', 'limit=ten'],
  ['recipeId', 'recipeId=%00'],
  ['name', 'name=a&name=b'],
  ['search', `search=${'a'.repeat(201)}`],
  ['ingredients', 'ingredients=gin&'.repeat(31)],
])('an invalid %s returns a field error (case %#)', async (field, query) => {
  const { body } = await getVariations(query);
  expect(body).toMatchObject({
    statusCode: 400,
    fields: { [field]: expect.any(String) },
  });
});

test('search combined with a name returns 400', async () => {
  expect((await getVariations('search=gin&name=Negroni')).status).toBe(400);
});
