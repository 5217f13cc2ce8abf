import { setTimeout as sleep } from 'node:timers/promises';
import { firstPush } from '../../dev/samples/firstPush';
import {
  SHARE_UNAVAILABLE_MESSAGE,
  sharedContentSchema,
} from '../../shared/api/shares';
import { SERVERS } from './servers';
import { createTeamFixture } from './teamFixture';

const UNAVAILABLE = {
  status: 404,
  body: { message: SHARE_UNAVAILABLE_MESSAGE },
};

describe.each(SERVERS)('share links on %s', (_name, start) => {
  let server;
  let fixture;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    fixture = await createTeamFixture(server);
  });
  afterAll(() => server.close());

  const createLink = (user, fields = {}) =>
    user.request('POST', '/shares', {
      targetType: 'recipe',
      targetId: fixture.martini.id,
      ...fields,
    });
  const openLink = ({ token }) => server.request('GET', `/shares/${token}`);

  test('a link gives the spec to a caller without an account', async () => {
    const { body: link } = await createLink(fixture.editor);
    expect(link).toMatchObject({
      url: `${server.url}/shares/${link.token}`,
      targetName: 'Martini',
      teamId: fixture.team.id,
      expiresAt: null,
    });
    expect(
      sharedContentSchema.parse((await openLink(link)).body),
    ).toMatchObject({
      recipes: [{ name: 'Martini', lines: [{ amount: '60', unit: 'ml' }] }],
      ingredients: [{ name: 'Gin', abv: '40' }],
    });
  });

  test.each([
    ['viewer', 403],
    ['nonMember', 404],
  ])('a link by the %s gets %i', async (role, status) => {
    expect((await createLink(fixture[role])).status).toBe(status);
  });

  test.each([
    ['targetType', 'event'],
    ['targetId', ''],
    ['expiresAt', 'tomorrow'],
    ['expiresAt', '2001-01-01T00:00:00Z'],
  ])('%s cannot be %p', async (field, value) => {
    const { status, body } = await createLink(fixture.owner, {
      [field]: value,
    });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('a revoked link is unavailable', async () => {
    const { body: link } = await createLink(fixture.editor);
    await fixture.owner.request('DELETE', `/shares/${link.token}`);
    expect(await openLink(link)).toMatchObject(UNAVAILABLE);
  });

  test('an expired link is unavailable', async () => {
    const expiresAt = new Date(Date.now() + 4_000);
    const { status, body: link } = await createLink(fixture.owner, {
      expiresAt,
    });
    expect(status).toBe(201);
    await sleep(expiresAt.getTime() - Date.now() + 10);
    expect(await openLink(link)).toMatchObject(UNAVAILABLE);
  });

  test('a link to a deleted recipe is unavailable', async () => {
    const { body: link } = await createLink(fixture.owner);
    await fixture.editor.request(
      'POST',
      '/sync',
      firstPush('editor', [{ ...fixture.martini, deleted: true }]),
    );
    expect(await openLink(link)).toMatchObject(UNAVAILABLE);
  });

  test.each(['unknown', '%00'])('the token %s is unavailable', async token => {
    expect(await openLink({ token })).toMatchObject(UNAVAILABLE);
  });

  test('a demoted editor’s link stays unavailable after a promotion', async () => {
    const { body: link } = await createLink(fixture.editor);
    for (const role of ['viewer', 'editor']) {
      await fixture.owner.request(
        'PATCH',
        `/memberships/${fixture.editor.membershipId}`,
        { role },
      );
    }
    expect(await openLink(link)).toMatchObject(UNAVAILABLE);
  });
});
