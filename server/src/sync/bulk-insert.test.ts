import { firstPush } from '../../../dev/samples/firstPush';
import { PATHS } from '../../../services/routes';
import { add } from '../../../shared/records/edits';
import { product } from '../../../test/support/barRecords';
import { startTestServer } from '../../../test/support/testServer';
import { createTestUser } from '../../../test/support/testTeam';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const createProducts = count =>
  Array.from({ length: count }, (_, index) => product(`Product ${index}`));

test('concurrent copies of one push store each record once', async () => {
  const { api } = (await createTestUser(server)).phone;
  const body = firstPush('phone', createProducts(200));
  await Promise.all([1, 2, 3, 4].map(() => api.post(PATHS.sync, { body })));
  const { records } = await api.get(PATHS.sync);
  expect(records.map(record => record.version)).toEqual(Array(200).fill(1));
});

test('a phone pulls back none of its concurrent batches', async () => {
  const { phone } = await createTestUser(server);
  phone.commit(...createProducts(2_500).map(add));
  const getSpy = jest.spyOn(phone.api, 'get');
  await phone.sync();
  expect(await getSpy.mock.results[0].value).toMatchObject({
    records: [],
    remaining: 0,
  });
});
