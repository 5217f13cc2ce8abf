import { firstPush } from '../../dev/samples/firstPush';
import { SERVERS } from './servers';
import { createTeamFixture } from './teamFixture';

describe.each(SERVERS)('teams on %s', (_name, start) => {
  let server;
  let fixture;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    fixture = await createTeamFixture(server);
  });
  afterAll(() => server.close());

  const pullRecords = async (user, since = '') =>
    (await user.request('GET', `/sync?${new URLSearchParams({ since })}`)).body;
  const setRole = (caller, member, role) =>
    caller.request('PATCH', `/memberships/${member.membershipId}`, { role });

  test('a team needs a name', async () => {
    const reply = await fixture.owner.request('POST', '/teams', { name: ' ' });
    expect(reply).toMatchObject({
      status: 400,
      body: { fields: { name: 'Enter a name' } },
    });
  });

  test.each([
    ['owner', '28'],
    ['editor', '28'],
    ['viewer', null],
  ])('the %s pulls the team, with the price %s', async (role, price) => {
    expect(await pullRecords(fixture[role])).toMatchObject({
      teams: [{ id: fixture.team.id, name: 'Main bar', role }],
      records: [{ name: 'Gin', price }, { name: 'Martini' }],
    });
  });

  test('a non-member pulls nothing', async () => {
    expect(await pullRecords(fixture.nonMember)).toMatchObject({
      teams: [],
      records: [],
    });
  });

  test.each([
    ['editor', 200],
    ['viewer', 403],
    ['nonMember', 403],
  ])('an edit by the %s gets %i', async (role, status) => {
    const { body } = await fixture[role].request(
      'POST',
      '/sync',
      firstPush(role, [{ ...fixture.martini, name: 'Gibson' }]),
    );
    expect(body.results).toMatchObject([{ status }]);
  });

  test.each([
    ['owner', 201],
    ['editor', 403],
    ['nonMember', 404],
  ])('an invite by the %s gets %i', async (role, status) => {
    const reply = await fixture[role].request(
      'POST',
      `/teams/${fixture.team.id}/invites`,
      { role: 'viewer' },
    );
    expect(reply.status).toBe(status);
  });

  test.each([
    ['owner', 204],
    ['viewer', 403],
    ['nonMember', 404],
  ])('a role change by the %s gets %i', async (role, status) => {
    expect(
      (await setRole(fixture[role], fixture.viewer, 'editor')).status,
    ).toBe(status);
  });

  test('a promoted viewer pulls the records again, with prices', async () => {
    const { cursor } = await pullRecords(fixture.viewer);
    await setRole(fixture.owner, fixture.viewer, 'editor');
    expect((await pullRecords(fixture.viewer, cursor)).records[0].price).toBe(
      '28',
    );
  });

  test('handing the team over makes the previous owner an editor', async () => {
    await setRole(fixture.owner, fixture.editor, 'owner');
    expect((await pullRecords(fixture.owner)).teams[0].role).toBe('editor');
    expect((await pullRecords(fixture.editor)).teams[0].role).toBe('owner');
  });
});
