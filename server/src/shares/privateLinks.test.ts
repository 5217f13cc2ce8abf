import { draftList } from '../../../shared/records/drafts';
import { add } from '../../../shared/records/edits';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam } from '../../../test/support/testTeam';

const gin = product('Gin');
const infusion = prep('Tea gin', [line(1000, gin)]);
const martini = recipe([line(60, gin)], { name: 'Martini' });

const createList = () =>
  draftList({
    name: 'Favourites',
    currency: 'GBP',
    entries: [{ id: martini.id, order: 0 }],
  });

let server;
let team;

beforeAll(async () => {
  server = await startTestServer();
  team = await createTestTeam(server);
  await team.shareRecords(team.owner, [gin, infusion, martini]);
});
afterAll(() => server.close());

async function createPrivateLink({ phone }, target) {
  phone.commit(add(target));
  await phone.sync();
  return phone.api.post('/shares', {
    body: { targetType: target.entity, targetId: target.id },
  });
}

describe.each`
  role        | content             | createTarget                          | isListed | statusAfterRevoke
  ${'editor'} | ${'a team recipe'}  | ${createList}                         | ${true}  | ${404}
  ${'editor'} | ${'a team prep'}    | ${() => recipe([line(50, infusion)])} | ${true}  | ${404}
  ${'editor'} | ${'a team product'} | ${() => recipe([line(50, gin)])}      | ${false} | ${200}
  ${'viewer'} | ${'a team recipe'}  | ${createList}                         | ${false} | ${200}
`(
  'the $role’s link to a private record that uses $content',
  ({ role, createTarget, isListed, statusAfterRevoke }) => {
    let link;
    beforeEach(async () => {
      link = await createPrivateLink(team[role], createTarget());
    });

    test(`${isListed ? 'is' : 'is not'} listed for the owner`, async () => {
      const { body } = await server.request('GET', '/shares', team.owner);
      expect(body.some(({ token }) => token === link.token)).toBe(isListed);
    });

    test(`gives ${statusAfterRevoke} after the owner’s DELETE`, async () => {
      const path = `/shares/${link.token}`;
      await server.request('DELETE', path, team.owner);
      expect((await server.request('GET', path)).status).toBe(
        statusAfterRevoke,
      );
    });
  },
);

test('a viewer cannot revoke an editor’s link to a private list', async () => {
  const path = `/shares/${(await createPrivateLink(team.editor, createList())).token}`;
  expect((await server.request('DELETE', path, team.viewer)).status).toBe(404);
});
