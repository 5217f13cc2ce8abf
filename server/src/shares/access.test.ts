import { draftList } from '../../../shared/records/drafts';
import { add } from '../../../shared/records/edits';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam, createTestUser } from '../../../test/support/testTeam';

const PURCHASE_PRICE = '31.4159';
const MENU_PRICE = '27.1828';

const gin = product('Gin', {
  price: PURCHASE_PRICE,
  allergens: ['nuts'],
  sources: ['https://supplier.example'],
});
const infusion = prep('Tea gin', [line(1000, gin)], {
  method: 'Steep overnight.',
});
const martini = recipe([line(60, infusion), line(10, gin)], {
  name: 'Martini',
});
const menu = draftList({
  name: 'Winter',
  kind: 'menu',
  currency: 'GBP',
  entries: [{ id: martini.id, order: 0, price: MENU_PRICE }],
});

let server;
let team;
let callers;

beforeAll(async () => {
  server = await startTestServer();
  team = await createTestTeam(server);
  await team.shareRecords(team.owner, [gin, infusion, martini, menu]);
  const removedMember = await createTestUser(server);
  await team.addMember(removedMember, 'editor');
  await team.removeMember(removedMember);
  callers = {
    owner: team.owner,
    editor: team.editor,
    viewer: team.viewer,
    'removed member': removedMember,
    nonMember: await createTestUser(server),
    'signed-out caller': {},
  };
});
afterAll(() => server.close());

const createLink = ({ token }, target) =>
  server.request('POST', '/shares', {
    token,
    body: { targetType: target.entity, targetId: target.id },
  });
const openLink = (link, { token } = {}) =>
  server.request('GET', `/shares/${link.token}`, { token });

async function createEditor() {
  const user = await createTestUser(server);
  await team.addMember(user, 'editor');
  return user;
}

async function createPrivateLink(user, target) {
  user.phone.commit(add(target));
  await user.phone.sync();
  return (await createLink(user, target)).body;
}

describe.each`
  name                   | createStatus | listStatus | isListed | revokeStatus
  ${'owner'}             | ${201}       | ${200}     | ${true}  | ${204}
  ${'editor'}            | ${201}       | ${200}     | ${false} | ${403}
  ${'viewer'}            | ${403}       | ${200}     | ${false} | ${403}
  ${'removed member'}    | ${404}       | ${200}     | ${false} | ${404}
  ${'nonMember'}         | ${404}       | ${200}     | ${false} | ${404}
  ${'signed-out caller'} | ${401}       | ${401}     | ${false} | ${401}
`('the $name', ({ name, createStatus, listStatus, isListed, revokeStatus }) => {
  let otherLink;
  beforeAll(async () => {
    otherLink = (await createLink(await createEditor(), menu)).body;
  });

  test(`gets ${createStatus} for a link to a team recipe`, async () => {
    expect((await createLink(callers[name], martini)).status).toBe(
      createStatus,
    );
  });

  test(`${isListed ? 'sees' : 'does not see'} another editor’s link listed`, async () => {
    const { status, body } = await server.request(
      'GET',
      '/shares',
      callers[name],
    );
    expect(status).toBe(listStatus);
    expect(JSON.stringify(body).includes(otherLink.token)).toBe(isListed);
  });

  test('opens a link and gets no price, supplier, address or internal id', async () => {
    const { body } = await openLink(otherLink, callers[name]);
    const { email, profile } = team.owner;
    const secrets = [
      PURCHASE_PRICE,
      MENU_PRICE,
      'supplier',
      email,
      profile.id,
      team.id,
      martini.id,
    ];
    expect(body.recipes).toHaveLength(1);
    expect(
      secrets.filter(secret => JSON.stringify(body).includes(secret)),
    ).toEqual([]);
  });

  test(`gets ${revokeStatus} for revoking another editor’s link`, async () => {
    const { status } = await server.request(
      'DELETE',
      `/shares/${otherLink.token}`,
      callers[name],
    );
    expect(status).toBe(revokeStatus);
    expect((await openLink(otherLink)).status).toBe(
      revokeStatus === 204 ? 404 : 200,
    );
  });
});

test('a user’s list has their live links, newest first', async () => {
  const editor = await createEditor();
  const links = [];
  for (const target of [martini, martini, menu]) {
    links.push((await createLink(editor, target)).body);
  }
  await server.request('DELETE', `/shares/${links[1].token}`, editor);
  expect((await server.request('GET', '/shares', editor)).body).toEqual([
    links[2],
    links[0],
  ]);
});

test('a viewer’s private list leaves out the team’s recipes', async () => {
  const list = draftList({
    name: 'Favourites',
    currency: 'GBP',
    entries: menu.entries,
  });
  const { body } = await openLink(await createPrivateLink(team.viewer, list));
  expect(body).toMatchObject({ recipes: [], preps: [], ingredients: [] });
});

test('a viewer’s private recipe names a team prep without its spec', async () => {
  const { body } = await openLink(
    await createPrivateLink(team.viewer, recipe([line(50, infusion)])),
  );
  expect(body).toMatchObject({
    preps: [],
    ingredients: [{ name: 'Tea gin', abv: '40', allergens: ['nuts'] }],
  });
});

test('a link made before its recipe joined the team ends for good when its creator is removed', async () => {
  const editor = await createEditor();
  const highball = recipe([line(50, 'Whisky')]);
  const link = await createPrivateLink(editor, highball);
  await team.shareRecords(editor, [highball]);
  expect((await openLink(link)).status).toBe(200);

  await team.removeMember(editor);
  await team.addMember(editor, 'editor');
  expect((await openLink(link)).status).toBe(404);
});
