import {
  createReply,
  createTextReply,
  createToolUseBlock,
} from '../../../dev/model/replies';
import { CHAT_LIMITS } from '../../../shared/api/chat';
import { draftList } from '../../../shared/records/drafts';
import { remove } from '../../../shared/records/edits';
import { startAiTestServer } from '../../../test/support/aiTestServer';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import {
  runChatTool,
  sendChatMessage,
  syncRecords,
} from '../../../test/support/chatRequests';
import { createTestTeam } from '../../../test/support/testTeam';

const gin = product('Gin', { currency: 'USD' });
const infusion = prep('Tea gin', [line(700, gin)]);
const teamRecipe = recipe([line(50, gin), line(10, infusion)], {
  name: 'Team Martini',
});
const teamMenu = draftList({
  name: 'Team menu',
  kind: 'menu',
  currency: 'USD',
  targetPourCostPct: '17.25',
  entries: [{ id: teamRecipe.id, order: 0 }],
});
const privateRecipe = recipe([line(50, 'Rum')], { name: 'Private Daiquiri' });
const deletedRecipe = recipe([line(50, 'Rum')], { name: 'Deleted Daiquiri' });
const COST_PATTERN = /\$(?!0\.00)|17\.25/;

let server;
let users;
beforeAll(async () => {
  server = await startAiTestServer();
  const team = await createTestTeam(server);
  const { owner, editor, viewer } = team;
  const removedMember = await server.createUser();
  await team.addMember(removedMember, 'editor');
  await team.shareRecords(owner, [gin, infusion, teamRecipe, teamMenu]);
  await team.removeMember(removedMember);
  await syncRecords(owner, [privateRecipe, deletedRecipe]);
  owner.phone.commit(remove(deletedRecipe));
  await owner.phone.sync();
  users = { owner, editor, viewer, removedMember };
  await Promise.all(
    Object.values(users).map(user => server.setBalance(user, 100)),
  );
});
afterAll(() => server.close());

const runTool = (role, name, input) =>
  runChatTool(server.model, users[role], name, input);

test.each([
  ['search_library', { entity: 'product' }],
  ['search_library', { entity: 'recipe' }],
  ['read_recipe', { recipeId: teamRecipe.id }],
  ['read_prep', { prepId: infusion.id }],
  ['read_list', { listId: teamMenu.id }],
  [
    'calculate_recipe_batch',
    { recipeId: teamRecipe.id, target: { mode: 'serves', serves: 10 } },
  ],
  [
    'calculate_prep_batch',
    { prepId: infusion.id, volume: { amount: '1', unit: 'l' } },
  ],
  ['calculate_prices', { recipeIds: [teamRecipe.id], targetPourCostPct: '20' }],
  [
    'calculate_event_plan',
    {
      guests: 10,
      drinksPerGuest: '1',
      mix: [{ recipeId: teamRecipe.id, pricePerDrink: '0' }],
    },
  ],
])(
  '%s returns costs to an editor but not to a viewer (%#)',
  async (name, input) => {
    const editorCall = await runTool('editor', name, input);
    const viewerCall = await runTool('viewer', name, input);

    expect(JSON.stringify(editorCall.result)).toMatch(COST_PATTERN);
    expect(JSON.stringify(viewerCall.result)).not.toMatch(COST_PATTERN);
  },
);

test.each([
  ['owner', ['Private Daiquiri', 'Team Martini']],
  ['editor', ['Team Martini']],
  ['removedMember', []],
])(
  'a search by the %s finds only readable recipes',
  async (role, expectedNames) => {
    const { result } = await runTool(role, 'search_library', {
      entity: 'recipe',
    });

    expect(result.items.map(item => item.name)).toEqual(expectedNames);
  },
);

describe.each([
  ['a made-up id', 'owner', 'made-up'],
  ['a deleted recipe', 'owner', deletedRecipe.id],
  ['another user’s recipe', 'editor', privateRecipe.id],
  ['a former team’s recipe', 'removedMember', teamRecipe.id],
])('%s', (_label, role, recipeId) => {
  test.each(['read_recipe', 'propose_recipe_change'])(
    'is unknown to %s',
    async name => {
      const call = await runTool(role, name, { recipeId, glass: 'Rocks' });

      expect(call).toEqual({
        error: expect.stringContaining(`No recipe has id "${recipeId}"`),
        proposals: [],
      });
    },
  );
});

test.each([
  ['propose_recipe_change', { recipeId: teamRecipe.id, glass: 'Rocks' }],
  ['propose_menu_prices', { listId: teamMenu.id, targetPourCostPct: '20' }],
  [
    'propose_menu_prices',
    { listId: teamMenu.id, prices: [{ recipeId: teamRecipe.id, price: '9' }] },
  ],
])('%s is rejected for a viewer (%#)', async (name, input) => {
  expect(await runTool('viewer', name, input)).toEqual({
    error: expect.stringContaining('read-only'),
    proposals: [],
  });
});

test('a proposal leaves the saved record unchanged', async () => {
  const recipeId = teamRecipe.id;

  const { proposals } = await runTool('editor', 'propose_recipe_change', {
    recipeId,
    glass: 'Rocks',
  });

  expect(proposals).toMatchObject([{ status: 'pending' }]);
  const { result } = await runTool('editor', 'read_recipe', { recipeId });
  expect(result.glass).toBe('');
});

async function proposeLists(names) {
  server.model.queuedReplies.push(
    createReply(
      names.map(name =>
        createToolUseBlock('propose_list', { name, recipeIds: [] }),
      ),
      'tool_use',
    ),
    createTextReply('Done.'),
  );
  const reply = await sendChatMessage(users.owner, 'Make some lists');
  return reply.assistantMessage.proposedActions;
}

test('a repeated call yields one proposal', async () => {
  expect(await proposeLists(['Summer', 'Summer'])).toHaveLength(1);
});

test('a reply holds a limited number of proposals', async () => {
  const names = Array.from({ length: 20 }, (_, index) => `List ${index}`);

  expect(await proposeLists(names)).toHaveLength(
    CHAT_LIMITS.proposalsPerMessage,
  );
});
