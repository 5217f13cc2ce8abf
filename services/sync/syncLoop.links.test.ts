import { planImport } from '../../shared/links/importShare';
import { listFollowedUrls } from '../../shared/links/refreshCopies';
import { loopingPhone } from '../../test/support/loopingPhone';
import { until } from '../../test/support/until';
import { PATHS } from '../routes';
import { LINK_REFRESH_INTERVAL_MS } from './linkRefresher';
import { POLL_MS } from './syncLoop';

let phone;
let link;
let linkRoute;
let fetchSpy;

const countLinkRequests = () =>
  fetchSpy.mock.calls.filter(([url]) => url === link.url).length;

beforeEach(async () => {
  phone = await loopingPhone();
  const targetId = phone.addDrink('Negroni');
  await phone.pass(1_000);
  link = await phone.api.post(PATHS.shares, {
    body: { targetType: 'recipe', targetId },
  });
  linkRoute = `GET ${PATHS.share(link.token)}`;
  const edits = planImport({
    content: await phone.api.get(PATHS.share(link.token)),
    recipientId: (await phone.api.get(PATHS.account)).id,
    url: link.url,
    library: phone.state().library,
    currency: 'GBP',
    matches: new Map(),
  });
  phone.commit(...edits);
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});
afterEach(() => {
  fetchSpy.mockRestore();
  return phone.close();
});

it('refreshes a followed link once a minute, not on every poll', async () => {
  for (
    let elapsedMs = 0;
    elapsedMs < LINK_REFRESH_INTERVAL_MS;
    elapsedMs += POLL_MS
  ) {
    await phone.pass(POLL_MS);
  }
  expect(countLinkRequests()).toBe(1);
  await phone.pass(POLL_MS);
  await until(() => countLinkRequests() === 2);
});

it('keeps polling while a link’s server does not answer', async () => {
  phone.server.delay(linkRoute, new Promise(() => {}));
  await phone.loop.syncNow();
  expect(await phone.pass(POLL_MS)).toContain('GET /sync');
});

it.each([404, 500, 'request lost'])(
  'keeps following after the failure %p',
  async fault => {
    phone.server.fail(linkRoute, fault);
    await phone.loop.syncNow();
    await phone.loop.syncNow();
    await until(() => countLinkRequests() === 2);
    expect(listFollowedUrls(phone.state().library)).toEqual([link.url]);
  },
);
