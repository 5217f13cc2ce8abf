import { randomUUID } from 'node:crypto';
import {
  createReply,
  createTextReply,
  createToolReply,
} from '../../../dev/model/replies';
import {
  createSearchBlocks,
  SHOP_PAGE,
} from '../../../dev/model/researchResponder';
import { PATHS } from '../../../services/routes';
import {
  getBalance,
  startAiTestServer,
} from '../../../test/support/aiTestServer';
import { product } from '../../../test/support/barRecords';

const INITIAL_BALANCE = 10;
const gin = product('Gin');
const emptyGin = product('Gin', { abv: null, size: null, price: null });
const sourceUrl = SHOP_PAGE.url;
const ABV_FINDINGS = { abv: { abv: 47, sourceUrl } };

let server;
let user;
beforeAll(async () => {
  server = await startAiTestServer();
});
beforeEach(async () => {
  user = await server.createUser(INITIAL_BALANCE);
  server.model.requests.length = 0;
  server.model.queuedReplies.length = 0;
});
afterAll(() => server.close());

const postResearch = (item = gin, requestId = randomUUID()) =>
  server.request('POST', PATHS.research, {
    token: user.token,
    body: { requestId, product: item },
  });
const createFindingsReply = findings =>
  createToolReply('report_product_findings', findings);
const queueFindings = (findings, pages = [SHOP_PAGE]) =>
  server.model.queuedReplies.push(
    createReply(createSearchBlocks(pages), 'pause_turn'),
    createFindingsReply(findings),
  );
const createPriceFindings = overrides => ({
  price: {
    price: 30,
    currency: 'GBP',
    size: { amount: 70, unit: 'cl' },
    packCount: 1,
    sourceUrl,
    ...overrides,
  },
});

async function expectUnchargedFailure(message, status = 422) {
  expect(await postResearch()).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
  expect(await getBalance(user)).toBe(INITIAL_BALANCE);
}

test('returns sourced suggestions for an unsynced product, for one credit', async () => {
  const { body } = await postResearch(emptyGin);
  expect(body.suggestions.map(({ field }) => field)).toEqual([
    'category',
    'abv',
    'size',
    'price',
    'barcode',
  ]);
  expect(body.suggestions).toContainEqual({
    field: 'price',
    values: {
      price: '31.5',
      currency: 'GBP',
      size: '700',
      sizeUnit: 'ml',
      packCount: 1,
    },
    sourceUrl,
    sourceTitle: SHOP_PAGE.title,
  });
  expect(body.balance).toBe(INITIAL_BALANCE - 1);
});

test('never sends the purchase price to the model', async () => {
  await postResearch(product('Gin', { price: '9876.54' }));
  expect(server.model.requests).toHaveLength(2);
  expect(JSON.stringify(server.model.requests)).not.toContain('9876.54');
});

test('takes a missing size from the price, in stored units', async () => {
  queueFindings(createPriceFindings({ size: { amount: 1.125, unit: 'l' } }));
  expect((await postResearch(emptyGin)).body.suggestions).toMatchObject([
    { field: 'size', values: { size: '1125', sizeUnit: 'ml' } },
    { field: 'price', values: { size: '1125', price: '30' } },
  ]);
});

test('drops only the finding whose URL was not a search result', async () => {
  queueFindings({
    ...ABV_FINDINGS,
    ...createPriceFindings({ sourceUrl: `${sourceUrl}/invented` }),
  });
  expect((await postResearch()).body.suggestions).toMatchObject([
    { field: 'abv' },
  ]);
});

test('rejects a URL from an earlier call’s search', async () => {
  await postResearch();
  queueFindings(ABV_FINDINGS, []);
  expect((await postResearch()).status).toBe(422);
});

test.each(['', 'Gin\0'])('replaces the title %j with the host', async title => {
  queueFindings(ABV_FINDINGS, [{ url: sourceUrl, title }]);
  expect((await postResearch()).body.suggestions).toMatchObject([
    { sourceTitle: 'shop.example.com' },
  ]);
});

test('does not charge for a source that is not http(s)', async () => {
  const url = 'pourbook://example.com';
  queueFindings({ abv: { abv: 47, sourceUrl: url } }, [{ url, title: 'Gin' }]);
  await expectUnchargedFailure(/Nothing new/);
});

test.each([
  ['no findings', {}],
  ['the current abv', { abv: { abv: 40, sourceUrl } }],
  ['the current price', createPriceFindings({ price: 28 })],
  ['a price that rounds to zero', createPriceFindings({ price: 0.001 })],
  ['a price in another currency', createPriceFindings({ currency: 'USD' })],
  ['a wrong check digit', { barcode: { barcode: '2000000000016', sourceUrl } }],
])('does not charge for %s', async (_, findings) => {
  queueFindings(findings);
  await expectUnchargedFailure(/Nothing new/);
});

test.each([
  ['rejects the tool', { status: 400, body: { error: {} } }],
  ['ignores the tool and reports', createFindingsReply(ABV_FINDINGS)],
  ['ignores the tool and writes text', createTextReply('About 47%.')],
  [
    'calls it as a client tool',
    createToolReply('web_search', { query: 'Gin' }),
  ],
  [
    'returns a search error',
    createReply(
      [
        {
          type: 'web_search_tool_result',
          content: { error_code: 'unavailable' },
        },
      ],
      'end_turn',
    ),
  ],
])('reports no search, uncharged, if the model server %s', async (_, reply) => {
  server.model.queuedReplies.push(reply);
  await expectUnchargedFailure(/couldn’t search the web/);
});

test('does not report a rejected key as missing search', async () => {
  server.model.queuedReplies.push({ status: 401, body: { error: {} } });
  await expectUnchargedFailure(/isn’t answering/, 502);
});

test('does not charge for an abv that stays out of range', async () => {
  const findings = { abv: { abv: 151, sourceUrl } };
  queueFindings(findings);
  server.model.queuedReplies.push(createFindingsReply(findings));
  await expectUnchargedFailure(/couldn’t be used/, 502);
});

test('rejects an invalid product before calling the model', async () => {
  expect((await postResearch({ ...gin, name: ' ' })).status).toBe(400);
  expect(server.model.requests).toEqual([]);
});
