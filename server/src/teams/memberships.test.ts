import { PATHS } from '../../../services/routes';
import { draftList } from '../../../shared/records/drafts';
import { add, change } from '../../../shared/records/edits';
import { recordsIn } from '../../../shared/records/library';
import { line, product, recipe } from '../../../test/support/barRecords';
import { syncPhone } from '../../../test/support/syncPhone';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam } from '../../../test/support/testTeam';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

let team, owner, editor, gin, martini, rum;
beforeEach(async () => {
  team = await createTestTeam(server);
  ({ owner, editor } = team);
  gin = product('Gin', { price: '28' });
  martini = recipe([line(60, gin)], { name: 'Martini' });
  rum = product('Rum', { price: '21' });
  await team.shareRecords(owner, [gin, martini]);
  await team.shareRecords(editor, [
    rum,
    recipe([line(60, rum)], { name: 'Daiquiri' }),
  ]);
});

/** The user's private records as a newly signed-in phone gets them, by name. */
async function pullPrivateRecords(user) {
  const newPhone = syncPhone(server.url, user.token);
  await newPhone.sync();
  const records = recordsIn(newPhone.state().library).filter(
    record => record.teamId === null,
  );
  return Object.fromEntries(records.map(record => [record.name, record]));
}

const getStored = (user, { entity, id }) =>
  user.phone.state().library[entity].get(id);
const deleteAccount = ({ phone, password }) =>
  phone.api.delete(PATHS.account, { body: { password } });

describe.each([
  ['is removed', () => team.removeMember(editor)],
  [
    'leaves',
    async () => editor.phone.api.delete(await team.getMembershipPath(editor)),
  ],
  ['becomes a viewer', () => team.setRole(editor, 'viewer')],
  ['is in a dissolved team', () => owner.phone.api.delete(PATHS.team(team.id))],
])('an editor who %s', (_name, revokeAccess) => {
  test('keeps what they contributed, with its prices', async () => {
    await revokeAccess();
    const records = await pullPrivateRecords(editor);
    expect(Object.keys(records)).toEqual(['Rum', 'Daiquiri']);
    expect(records).toMatchObject({
      Rum: { price: '21' },
      Daiquiri: { lines: [{ pantryItemId: records.Rum.id }] },
    });
  });

  test('keeps a refused edit as a private copy', async () => {
    editor.phone.commit(change(getStored(editor, martini), { glass: 'Coupe' }));
    await revokeAccess();
    await editor.phone.sync();
    await owner.phone.sync();
    expect((await pullPrivateRecords(editor))['Martini (copy)'].glass).toBe(
      'Coupe',
    );
    expect(getStored(owner, martini).glass).toBe('');
  });

  test('no longer holds the team’s prices', async () => {
    await revokeAccess();
    await editor.phone.sync();
    editor.phone.restart();
    const prices = [...editor.phone.state().library.product.values()].flatMap(
      ({ price }) => price ?? [],
    );
    expect(prices).toEqual(['21']);
  });
});

test('a removed member keeps what a recipe made offline uses, without its price', async () => {
  editor.phone.commit(add(recipe([line(50, gin)], { name: 'Gimlet' })));
  await team.removeMember(editor);
  await editor.phone.sync();
  await editor.phone.sync();
  const records = await pullPrivateRecords(editor);
  expect(records).toMatchObject({
    Gin: { abv: '40', price: null },
    Gimlet: { lines: [{ pantryItemId: records.Gin.id }] },
  });
});

test('a price set offline on a private menu follows its drink to the copy', async () => {
  const menu = draftList({
    name: 'Menu',
    currency: 'GBP',
    entries: [{ id: martini.id, order: 0 }],
  });
  editor.phone.commit(add(menu));
  await editor.phone.sync();
  editor.phone.commit(
    change(getStored(editor, menu), {
      entries: [{ id: martini.id, order: 0, price: '12' }],
    }),
  );
  await team.removeMember(editor);
  await editor.phone.sync();
  const records = await pullPrivateRecords(editor);
  expect(records.Menu.entries).toEqual([
    { id: records.Martini.id, order: 0, price: '12' },
  ]);
});

test('a promoted viewer receives the prices', async () => {
  await team.viewer.phone.sync();
  await team.setRole(team.viewer, 'editor');
  await team.viewer.phone.sync();
  expect(getStored(team.viewer, gin).price).toBe('28');
});

test('dissolving gives the owner every record once, under its id', async () => {
  await owner.phone.api.delete(PATHS.team(team.id));
  await owner.phone.sync();
  expect(recordsIn(owner.phone.state().library)).toHaveLength(4);
  expect(getStored(owner, rum)).toMatchObject({ teamId: null, price: '21' });
});

test('an owner can’t delete their account', async () => {
  await expect(deleteAccount(owner)).rejects.toThrow(
    'Hand it over or dissolve it first',
  );
});

test('an owner can’t leave', async () => {
  await expect(team.removeMember(owner)).rejects.toMatchObject({ status: 409 });
});

test('after a handover, a team’s records outlive their author', async () => {
  await team.setRole(editor, 'owner');
  await deleteAccount(owner);
  await team.viewer.phone.sync();
  expect(getStored(team.viewer, martini).teamId).toBe(team.id);
});

test.each([
  [
    'has expired',
    () =>
      server.dataSource.query(
        `UPDATE invites SET expires_at = expires_at - interval '7 days'`,
      ),
  ],
  ['is revoked', token => owner.phone.api.delete(PATHS.invite(token))],
  ['predates a removal', () => team.removeMember(editor)],
])('an invite that %s is refused', async (_name, endInvite) => {
  const { token } = await team.createInvite('editor');
  await endInvite(token);
  await expect(
    editor.phone.api.post(PATHS.acceptInvite(token)),
  ).rejects.toThrow('no longer available');
});

test('a team’s details name its owner, creation time and memberships', async () => {
  const details = await editor.phone.api.get(PATHS.team(team.id));
  expect(details).toMatchObject({
    ownerId: owner.profile.id,
    createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
    members: ['owner', 'editor', 'viewer'].map(role => ({
      teamId: team.id,
      userId: team[role].profile.id,
      role,
    })),
  });
});

test('a push reply delivers the ingredient of a line that a teammate added', async () => {
  const vermouth = product('Vermouth', { teamId: team.id });
  const ownerCopy = getStored(owner, martini);
  owner.phone.commit(
    add(vermouth),
    change(ownerCopy, { lines: [...ownerCopy.lines, line(10, vermouth)] }),
  );
  await owner.phone.sync();
  editor.phone.commit(change(getStored(editor, martini), { garnish: 'Olive' }));
  const apiWithoutPulls = {
    ...editor.phone.api,
    get: () => Promise.reject(new Error('Offline')),
  };

  await expect(editor.phone.sync(apiWithoutPulls)).rejects.toThrow('Offline');

  expect(getStored(editor, vermouth).name).toBe('Vermouth');
});

test('an edit made during a refused push keeps its new ingredient', async () => {
  const { phone } = editor;
  const vermouth = product('Vermouth', { teamId: team.id });
  phone.commit(add(vermouth));
  await team.setRole(editor, 'viewer');

  const sync = phone.sync();
  phone.commit(
    change(getStored(editor, martini), { lines: [line(10, vermouth)] }),
  );
  await sync;

  const records = await pullPrivateRecords(editor);
  expect(records['Martini (copy)'].lines).toMatchObject([
    { pantryItemId: records.Vermouth.id },
  ]);
});
