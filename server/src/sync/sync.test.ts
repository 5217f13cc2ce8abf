import { sampleBar } from '../../../dev/samples/sampleBar';
import { draftProduct, draftRecipe } from '../../../shared/records/drafts';
import { createPhonePair } from '../../../test/support/phonePair';
import { startTestServer } from '../../../test/support/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

describe('records', () => {
  test('every kind reaches another phone unchanged, with money as NUMERIC', async () => {
    const costlyProduct = draftProduct({
      name: 'Costly',
      currency: 'GBP',
      price: '999999999999.100000001',
    });
    const { b } = await createPhonePair(server, costlyProduct, ...sampleBar());
    expect(b.state().library.product.get(costlyProduct.id)).toMatchObject({
      price: costlyProduct.price,
      version: 1,
    });
    expect(
      await server.dataSource.query(
        'SELECT pg_typeof(price)::text AS type FROM products WHERE id = $1',
        [costlyProduct.id],
      ),
    ).toEqual([{ type: 'numeric' }]);
  });

  test('a record that was set aside comes back from the server', async () => {
    const { b } = await createPhonePair(server);
    b.disk.set(`r/${b.getNegroni().id}`, '{');
    b.restart();
    await b.sync();
    expect(b.getNegroni().name).toBe('Negroni');
  });

  test('settings follow the user, each one apart', async () => {
    const { a, b, syncBoth } = await createPhonePair(server);
    a.state().commit([], { settings: { ...a.state().settings, unit: 'oz' } });
    b.state().commit([], {
      settings: { ...b.state().settings, currency: 'JPY' },
    });
    await syncBoth();
    expect([a, b].map(phone => phone.state().settings)).toEqual(
      Array(2).fill({ unit: 'oz', currency: 'JPY' }),
    );
  });
});

describe('the cursor', () => {
  test('a large library goes in batches and pages, and one edit then costs under 2 KB', async () => {
    const recipes = Array.from({ length: 2_100 }, (_, n) =>
      draftRecipe({ name: `Drink ${n}` }),
    );
    const { a, b } = await createPhonePair(server, ...recipes);
    expect(await b.api.get('/sync')).toMatchObject({ remaining: 1_101 });
    a.edit({ name: 'Edited' });
    await a.sync();
    const pullChanges = phone =>
      phone.api.get(`/sync?since=${phone.state().sync.cursor}`);
    expect((await pullChanges(a)).records).toEqual([]);
    expect((await pullChanges(b)).records).toMatchObject([{ name: 'Edited' }]);
    expect(JSON.stringify(await pullChanges(b)).length).toBeLessThan(2_000);
  });

  test('a poll that finds nothing writes nothing', async () => {
    const { b } = await createPhonePair(server);
    const before = b.state();
    await b.sync();
    expect(b.state()).toBe(before);
  });

  test.each([
    ['a new epoch', 'UPDATE sync_epoch SET value = gen_random_uuid()'],
    ['a counter that went back', 'UPDATE spaces SET counter = 0'],
  ])(
    'after %s the phone sends everything again, with its original stamps',
    async (_, restore) => {
      const { a, token } = await createPhonePair(server);
      const negroni = a.getNegroni();
      await server.dataSource.query(`DELETE FROM recipes; ${restore}`);
      await a.sync();
      expect(
        (await server.request('GET', '/sync', { token })).body.records,
      ).toMatchObject([negroni]);
    },
  );
});
