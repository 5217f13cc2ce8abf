import { SHARE_UNAVAILABLE_MESSAGE } from '../../../shared/api/shares';
import { INVITE_UNAVAILABLE_MESSAGE } from '../../../shared/api/teams';
import { draftList } from '../../../shared/records/drafts';
import { line, prep, product, recipe } from '../../../test/support/barRecords';
import { startTestServer } from '../../../test/support/testServer';
import { createTestTeam } from '../../../test/support/testTeam';

const PUBLIC_URL = 'https://bar.example/api';

const rum = product('Rum', { price: '31.41' });
const syrup = prep('Simple syrup', [line(500, 'Sugar', 'g')], { abv: '0' });
const daiquiri = recipe([line(60, rum), line(15, syrup)], {
  name: '<script>Daiquiri</script>',
  dilutionPct: '20',
});
const list = draftList({
  name: 'Sours',
  currency: 'GBP',
  entries: [{ id: daiquiri.id, order: 0 }],
});

let server;
let recipePath;
let listPath;
let invitePath;

beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL });
  const team = await createTestTeam(server);
  await team.shareRecords(team.owner, [rum, syrup, daiquiri, list]);
  const createLinkPath = async ({ entity, id }) => {
    const { token } = await team.owner.phone.api.post('/shares', {
      body: { targetType: entity, targetId: id },
    });
    return `/shares/${token}`;
  };
  recipePath = await createLinkPath(daiquiri);
  listPath = await createLinkPath(list);
  invitePath = `/invites/${(await team.createInvite('viewer')).token}`;
});
afterAll(() => server.close());

async function fetchPage(path) {
  const response = await fetch(server.url + path, {
    headers: { Accept: 'text/html,*/*;q=0.8' },
  });
  const markup = await response.text();
  const text = markup
    .replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
  return { status: response.status, headers: response.headers, markup, text };
}

test('a recipe page shows the spec and its preps', async () => {
  expect((await fetchPage(recipePath)).text).toMatch(
    /26\.7% ABV.*60 ml Rum.*15 ml Simple syrup.*500 g Sugar/,
  );
});

test('a recipe page holds no purchase price', async () => {
  expect((await fetchPage(`${recipePath}?serves=10`)).markup).not.toMatch(
    /31\.41|£/,
  );
});

test.each([
  [
    'serves=10',
    /600 ml Rum.*150 ml Simple syrup.*150 ml Water.*900 ml In the batch/,
  ],
  ['unit=oz', /2(\.\d+)? oz Rum/],
  ['serves=0', /Enter 1 or more.*60 ml Rum/],
  ['serves=1&serves=2&unit=pint', /60 ml Rum/],
])('the query %s gives %s', async (query, expected) => {
  expect((await fetchPage(`${recipePath}?${query}`)).text).toMatch(expected);
});

test('a list page links to each recipe', async () => {
  const [, query] = (await fetchPage(listPath)).markup.match(
    /href="(\?recipe=\w+)/,
  );
  expect((await fetchPage(listPath + query)).text).toContain('60 ml Rum');
});

test('names are escaped', async () => {
  for (const path of [recipePath, listPath]) {
    const { markup } = await fetchPage(path);
    expect(markup).toContain('Daiquiri');
    expect(markup).not.toContain('<script');
  }
});

test('share and invite pages link to the app with PUBLIC_URL', async () => {
  for (const path of [recipePath, invitePath]) {
    expect((await fetchPage(path)).markup).toContain(
      `pourbook:/${path}?server=${encodeURIComponent(PUBLIC_URL)}`,
    );
  }
});

test('a page is not indexed or cached, and sends no referrer', async () => {
  expect(
    Object.fromEntries((await fetchPage(recipePath)).headers),
  ).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('a page’s fonts load over plain http', async () => {
  const { markup, headers } = await fetchPage(recipePath);
  const responses = await Promise.all(
    [...markup.matchAll(/url\((.+?)\)/g)].map(([, href]) =>
      fetch(new URL(href, server.url + recipePath), { method: 'HEAD' }),
    ),
  );
  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  expect(headers.get('Content-Security-Policy')).not.toContain('upgrade');
});

test.each([
  ['/shares/unknown', SHARE_UNAVAILABLE_MESSAGE],
  ['/invites/unknown', INVITE_UNAVAILABLE_MESSAGE],
])('%s is a 404 page', async (path, message) => {
  expect(await fetchPage(path)).toMatchObject({
    status: 404,
    markup: expect.stringContaining(`<h1>${message}</h1>`),
  });
});
