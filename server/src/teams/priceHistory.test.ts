import { publishContent } from '../../../shared/links/publishContent';
import { change } from '../../../shared/records/edits';
import { createEditedCopy } from '../../../shared/teams/editedCopy';
import { startAiTestServer } from '../../../test/support/aiTestServer';
import { line, product, recipe } from '../../../test/support/barRecords';
import { runChatTool, syncRecords } from '../../../test/support/chatRequests';
import { createTestTeam } from '../../../test/support/testTeam';

const HISTORY_PATTERN = /23\.47|previousPrice|priceSetOn/;

let server;
beforeAll(async () => {
  server = await startAiTestServer();
});
afterAll(() => server.close());

const listProducts = user => [...user.phone.state().library.product.values()];

/** The editor contributed a gin at 23.47, which the owner raised to 35. */
async function createTeamWithHistory() {
  const team = await createTestTeam(server);
  const { owner, editor, viewer } = team;
  const gin = product('Gin', { price: '23.47', currency: 'USD' });
  const martini = recipe([line(50, gin)]);
  await team.shareRecords(editor, [gin, martini]);
  await owner.phone.sync();
  owner.phone.commit(change(listProducts(owner)[0], { price: '35' }));
  for (const user of [owner, editor, viewer]) {
    await user.phone.sync();
  }
  return { ...team, gin, martini };
}

function expectOneProductWithoutHistory(user, fields) {
  expect(listProducts(user)).toMatchObject([fields]);
  expect(JSON.stringify(listProducts(user))).not.toMatch(HISTORY_PATTERN);
}

describe('a team product’s price history', () => {
  let team;
  beforeAll(async () => {
    team = await createTeamWithHistory();
  });

  test('syncs to an editor', () => {
    expect(listProducts(team.editor)).toMatchObject([
      {
        priceSetOn: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
        previousPrice: { price: '23.47', size: '700' },
      },
    ]);
  });

  test('is withheld from a viewer', () => {
    expectOneProductWithoutHistory(team.viewer, { price: null });
  });

  test('cannot be dated from a viewer’s stamps', () => {
    const [{ stamps }] = listProducts(team.editor);
    expect(JSON.stringify(listProducts(team.viewer))).not.toContain(
      stamps.price,
    );
  });

  test('is not published in a link', () => {
    const { library } = team.owner.phone.state();
    const content = publishContent(team.martini, library, () => true);
    expect(content.ingredients).toMatchObject([{ name: 'Gin' }]);
    expect(JSON.stringify(content)).not.toMatch(HISTORY_PATTERN);
  });

  test('is not sent to the model', async () => {
    await server.setBalance(team.owner, 10);
    const { result } = await runChatTool(
      server.model,
      team.owner,
      'search_library',
      { entity: 'product' },
    );
    expect(JSON.stringify(result)).toContain('35.00');
    expect(JSON.stringify(server.model.requests)).not.toMatch(HISTORY_PATTERN);
  });

  test('is not in a copy saved from an open editor', () => {
    const { library } = team.editor.phone.state();
    const [gin] = listProducts(team.editor);
    const copy = createEditedCopy(
      gin,
      { price: '40' },
      { initial: library, current: library },
    );
    expect(JSON.stringify(copy)).not.toMatch(HISTORY_PATTERN);
  });
});

describe('a former member gets no price history', () => {
  test('in the copy of a product that they contributed', async () => {
    const { editor, removeMember } = await createTeamWithHistory();
    await removeMember(editor);
    await editor.phone.sync();
    expectOneProductWithoutHistory(editor, { teamId: null, price: '35' });
  });

  test('in the copy of a product that their private recipe uses', async () => {
    const { viewer, gin, removeMember } = await createTeamWithHistory();
    await syncRecords(viewer, [recipe([line(25, gin)])]);
    await removeMember(viewer);
    await viewer.phone.sync();
    expectOneProductWithoutHistory(viewer, { teamId: null, price: null });
  });

  test('in the copy of a price edit that had not synced', async () => {
    const { editor, removeMember } = await createTeamWithHistory();
    editor.phone.commit(change(listProducts(editor)[0], { price: '40' }));
    await removeMember(editor);
    await editor.phone.sync();
    expect(listProducts(editor).map(copy => copy.price)).toContain('40');
    expect(JSON.stringify(listProducts(editor))).not.toMatch(HISTORY_PATTERN);
  });
});
