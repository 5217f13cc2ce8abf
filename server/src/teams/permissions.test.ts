import { PATHS } from '../../../services/routes';
import { line, product, recipe } from '../../../test/support/barRecords';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam, createTestUser } from '../../../test/support/testTeam';

const PURCHASE_PRICE = '31.4159';
const CALLERS = [
  'signedOut',
  'nonMember',
  'removed',
  'viewer',
  'editor',
  'owner',
];

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function createFixture() {
  const team = await createTestTeam(server);
  const [nonMember, removed, target] = await Promise.all(
    [1, 2, 3].map(() => createTestUser(server)),
  );
  const gin = product('Gin', { price: PURCHASE_PRICE });
  const drink = recipe([line(50, gin)]);
  await team.shareRecords(team.owner, [gin, drink]);
  await team.addMember(target, 'editor');
  await team.addMember(removed, 'editor');
  await team.removeMember(removed);
  return {
    callers: { ...team, nonMember, removed, signedOut: {} },
    teamId: team.id,
    drink: team.owner.phone.state().library.recipe.get(drink.id),
    membershipPath: await team.getMembershipPath(target),
    token: (await team.createInvite('viewer')).token,
  };
}

async function requestAsEachCaller({ callers }, method, path, body?) {
  const replies = [];
  for (const caller of CALLERS) {
    replies.push(
      await server.request(method, path, {
        token: callers[caller].token,
        body,
      }),
    );
  }
  return replies;
}

test.each([
  ['POST', '/teams', [401, 201, 201, 201, 201, 201]],
  ['GET', '/teams/:id', [401, 404, 404, 200, 200, 200]],
  ['PATCH', '/teams/:id', [401, 404, 404, 403, 403, 204]],
  ['DELETE', '/teams/:id', [401, 404, 404, 403, 403, 204]],
  ['POST', '/teams/:id/invites', [401, 404, 404, 403, 403, 201]],
  ['POST', '/teams/:id/records', [401, 404, 404, 403, 200, 200]],
  ['PATCH', '/memberships/:id', [401, 404, 404, 403, 403, 204]],
  ['DELETE', '/memberships/:id', [401, 404, 404, 403, 403, 204]],
  ['GET', '/invites/:token', [200, 200, 200, 200, 200, 200]],
  ['POST', '/invites/:token/accept', [401, 200, 200, 200, 200, 200]],
  ['DELETE', '/invites/:token', [401, 404, 404, 403, 403, 204]],
  ['DELETE', '/memberships/%00', [401, 404, 404, 404, 404, 404]],
])('%s %s gives each caller %j', async (method, route, expectedStatuses) => {
  const fixture = await createFixture();
  const path = route
    .replace('/memberships/:id', fixture.membershipPath)
    .replace(':id', fixture.teamId)
    .replace(':token', fixture.token);
  const body = {
    name: 'Terrace',
    role: 'viewer',
    recordIds: [fixture.drink.id],
  };
  const replies = await requestAsEachCaller(
    fixture,
    method,
    path,
    method === 'GET' ? undefined : body,
  );
  expect(replies.map(reply => reply.status)).toEqual(expectedStatuses);
  expect(JSON.stringify(replies)).not.toContain(PURCHASE_PRICE);
});

test('GET /sync gives specs to members, and prices only to owners and editors', async () => {
  const replies = await requestAsEachCaller(
    await createFixture(),
    'GET',
    PATHS.sync,
  );
  expect(replies.map(({ body }) => body.records?.length)).toEqual([
    undefined,
    0,
    0,
    2,
    2,
    2,
  ]);
  expect(
    replies.map(reply => JSON.stringify(reply).includes(PURCHASE_PRICE)),
  ).toEqual([false, false, false, false, true, true]);
});

test('POST /sync accepts a team edit only from owners and editors', async () => {
  const fixture = await createFixture();
  const body = {
    device: 'phone',
    changes: [{ record: fixture.drink, paths: { name: 1 } }],
  };
  const replies = await requestAsEachCaller(fixture, 'POST', PATHS.sync, body);
  expect(replies.map(reply => reply.body.results?.[0].status)).toEqual([
    undefined,
    403,
    403,
    403,
    200,
    200,
  ]);
});

test('only the owner sees a team’s invites', async () => {
  const fixture = await createFixture();
  const replies = await requestAsEachCaller(
    fixture,
    'GET',
    PATHS.team(fixture.teamId),
  );
  expect(replies.slice(3).map(({ body }) => body.invites.length)).toEqual([
    0, 0, 1,
  ]);
});
