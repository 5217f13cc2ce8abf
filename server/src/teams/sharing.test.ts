import { PATHS } from '../../../services/routes';
import { draftEvent, draftList } from '../../../shared/records/drafts';
import { add, change } from '../../../shared/records/edits';
import { recordsIn } from '../../../shared/records/library';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import { syncPhone } from '../../../test/support/syncPhone';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam } from '../../../test/support/testTeam';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

let team, phone, sugar, syrup, drink, menu, bitters;
beforeEach(async () => {
  team = await createTestTeam(server);
  phone = team.owner.phone;
  sugar = product('Sugar');
  syrup = prep('Syrup', [line(500, sugar)]);
  drink = recipe([line(20, syrup)], { name: 'Sour' });
  menu = draftList({
    name: 'Menu',
    currency: 'GBP',
    entries: [{ id: drink.id, order: 0 }],
  });
  bitters = product('Bitters', { abv: '44.7', allergens: ['nuts'] });
  phone.commit(...[sugar, syrup, drink, menu, bitters].map(add));
  await phone.sync();
});

const shareRecord = ({ id }, teamId = team.id) =>
  phone.api.post(PATHS.teamRecords(teamId), { body: { recordIds: [id] } });

async function pullLibrary(user) {
  await user.phone.sync();
  return user.phone.state().library;
}

test('sharing a list moves its recipes, preps and products, and nothing else', async () => {
  await shareRecord(menu);
  const ids = recordsIn(await pullLibrary(team.editor)).map(
    record => record.id,
  );
  expect(ids).toEqual([sugar.id, syrup.id, drink.id, menu.id]);
});

test('another team’s records are copied once, and refer to each other', async () => {
  await shareRecord(drink);
  const otherTeam = await phone.api.post(PATHS.teams, {
    body: { name: 'Terrace' },
  });
  await shareRecord(drink, otherTeam.id);
  const { recordIds } = await shareRecord(drink, otherTeam.id);
  const copies = recordsIn(await pullLibrary(team.owner)).filter(
    record => record.teamId === otherTeam.id,
  );
  expect(copies).toMatchObject([
    { name: 'Sugar' },
    { name: 'Syrup', lines: [{ pantryItemId: copies[0].id }] },
    { id: recordIds[0], lines: [{ prepId: copies[1].id }] },
  ]);
  expect(recordsIn(await pullLibrary(team.editor))).toHaveLength(3);
});

test.each([
  ['owner', true],
  ['editor', false],
  ['viewer', false],
])(
  'the %s copies the owner’s product to another team, with its price: %s',
  async (role, hasPrice) => {
    await shareRecord(drink);
    const { api } = team[role].phone;
    const otherTeam = await api.post(PATHS.teams, {
      body: { name: 'Home bar' },
    });
    await api.post(PATHS.teamRecords(otherTeam.id), {
      body: { recordIds: [drink.id] },
    });
    const library = await pullLibrary(team[role]);
    const copy = [...library.product.values()].find(
      ({ teamId }) => teamId === otherTeam.id,
    );
    expect(copy.price).toBe(hasPrice ? sugar.price : null);
  },
);

test('an edit queued elsewhere follows the id, with a private ingredient as free text', async () => {
  const offlinePhone = syncPhone(server.url, team.owner.token);
  await offlinePhone.sync();
  const stored = offlinePhone.state().library.recipe.get(drink.id);
  offlinePhone.commit(
    change(stored, { lines: [...stored.lines, line(2, bitters, 'dash')] }),
  );
  await shareRecord(drink);
  await offlinePhone.sync();
  const { lines } = (await pullLibrary(team.editor)).recipe.get(drink.id);
  expect(lines[1]).toMatchObject({
    freeText: 'Bitters',
    abv: '44.7',
    allergens: ['nuts'],
    amount: '2',
  });
});

test('an event can’t be shared', async () => {
  const event = draftEvent({
    name: 'Wedding',
    date: '2027-06-01',
    currency: 'GBP',
  });
  await expect(team.shareRecords(team.owner, [event])).rejects.toMatchObject({
    status: 400,
  });
});
