import { sampleBar } from '../../../dev/samples/sampleBar';
import {
  draftLine,
  draftList,
  draftProduct,
  draftRecipe,
} from '../../../shared/records/drafts';
import { add, change, remove } from '../../../shared/records/edits';
import { timeOf } from '../../../shared/sync/clock';
import { unsentChanges } from '../../../stores/sync/queue';
import { syncPhone } from '../../../test/support/syncPhone';
import { startTestServer } from '../../../test/support/testServer';

const YEAR = 365 * 24 * 3_600_000;
const line = freeText => draftLine({ freeText, amount: '30', unit: 'ml' });
/** Lets a later edit be later by both phones' clocks. */
const aMoment = () => new Promise(resolve => setTimeout(resolve, 5));

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** Two phones of one new user, both holding a Negroni and these other records. */
async function twoPhones(...others) {
  const { token } = await server.register();
  const { id } = draftRecipe({ name: '' });
  const [a, b] = [0, 1].map(() => {
    const phone = syncPhone(server.url, token);
    const negroni = () => phone.state().library.recipe.get(id);
    return Object.assign(phone, {
      negroni,
      edit: fields => phone.commit(change(negroni(), fields)),
    });
  });
  const settle = async () => {
    for (const phone of [a, b, a]) {
      await phone.sync();
    }
    expect(b.state().library).toEqual(a.state().library);
  };
  a.commit(
    add(draftRecipe({ id, name: 'Negroni', lines: [line('Gin')] })),
    ...others.map(add),
  );
  await settle();
  return { a, b, settle, token };
}

const losingReplies = ({ api }) => ({
  ...api,
  post: (...given) =>
    api.post(...given).then(() => Promise.reject(new Error('lost'))),
});

describe('records', () => {
  test('every kind reaches another phone unchanged, with money as NUMERIC', async () => {
    const dear = draftProduct({
      name: 'Dear',
      currency: 'GBP',
      price: '999999999999.100000001',
    });
    const { b } = await twoPhones(dear, ...sampleBar());
    expect(b.state().library.product.get(dear.id)).toMatchObject({
      price: dear.price,
      version: 1,
    });
    expect(
      await server.dataSource.query(
        'SELECT pg_typeof(price)::text AS type FROM products WHERE id = $1',
        [dear.id],
      ),
    ).toEqual([{ type: 'numeric' }]);
  });

  test('a record that was set aside comes back from the server', async () => {
    const { b } = await twoPhones();
    b.disk.set(`r/${b.negroni().id}`, '{');
    b.restart();
    await b.sync();
    expect(b.negroni().name).toBe('Negroni');
  });

  test('settings follow the user, each one apart', async () => {
    const { a, b, settle } = await twoPhones();
    a.state().commit([], { settings: { ...a.state().settings, unit: 'oz' } });
    b.state().commit([], {
      settings: { ...b.state().settings, currency: 'JPY' },
    });
    await settle();
    expect([a, b].map(phone => phone.state().settings)).toEqual(
      Array(2).fill({ unit: 'oz', currency: 'JPY' }),
    );
  });
});

describe('merging', () => {
  test('the last write wins in each field, whichever arrives first, and the version rises', async () => {
    const { a, b, settle } = await twoPhones();
    b.edit({ name: 'Earlier', glass: 'Rocks' });
    await aMoment();
    a.edit({ name: 'Later' });
    await settle();
    expect(a.negroni()).toMatchObject({
      name: 'Later',
      glass: 'Rocks',
      version: 3,
    });
  });

  test('1 oz on one phone and 35 on another never make 35 oz', async () => {
    const { a, b, settle } = await twoPhones();
    const [gin] = a.negroni().lines;
    a.edit({ lines: [{ ...gin, amount: '1', unit: 'oz' }] });
    await aMoment();
    b.edit({ lines: [{ ...gin, amount: '35' }] });
    await settle();
    expect(a.negroni().lines).toMatchObject([{ amount: '35', unit: 'ml' }]);
  });

  test('two people adding to one list both succeed', async () => {
    const list = draftList({ name: 'Menu', currency: 'GBP' });
    const { a, b, settle } = await twoPhones(list);
    a.commit(change(list, { entries: [{ id: 'sour', order: 0 }] }));
    b.commit(change(list, { entries: [{ id: 'fizz', order: 0 }] }));
    await settle();
    expect(a.state().library.list.get(list.id).entries).toMatchObject([
      { id: 'fizz' },
      { id: 'sour' },
    ]);
  });

  test('a deleted record stays deleted when another field is edited later', async () => {
    const { a, b, settle } = await twoPhones();
    a.commit(remove(a.negroni()));
    await aMoment();
    b.edit({ glass: 'Rocks' });
    await settle();
    expect(b.negroni()).toMatchObject({ deleted: true, glass: 'Rocks' });
  });

  test.each([YEAR, -YEAR])(
    'a clock that is %i ms out can edit, gains nothing, and is set right',
    async skewMs => {
      const { a, b, settle } = await twoPhones();
      a.clock.skewMs = skewMs;
      a.edit({ name: 'Skewed' });
      await settle();
      expect(b.negroni().name).toBe('Skewed');
      b.edit({ name: 'Right' });
      a.edit({ glass: 'Rocks' });
      expect(
        Math.abs(timeOf(a.negroni().stamps.glass) - Date.now()),
      ).toBeLessThan(60_000);
      await settle();
      expect(a.negroni().name).toBe('Right');
      expect(timeOf(a.negroni().stamps.name)).toBeLessThanOrEqual(Date.now());
    },
  );

  test('a replayed change does nothing, even beside a newer one from a fast clock', async () => {
    const { a, b, settle } = await twoPhones();
    a.clock.skewMs = YEAR;
    a.edit({ name: 'First' });
    await expect(a.sync(losingReplies(a))).rejects.toThrow('lost');
    await b.sync();
    b.edit({ name: 'Second' });
    await b.sync();
    a.edit({ glass: 'Rocks' });
    await settle();
    expect(a.negroni()).toMatchObject({
      name: 'Second',
      glass: 'Rocks',
      version: 4,
    });
  });

  test.each(['get', 'post'])(
    'an edit made while a %s is under way survives',
    async method => {
      const { a, b, settle } = await twoPhones();
      b.edit({ garnish: 'Peel' });
      await b.sync();
      a.edit({ name: 'Before' });
      const editMeanwhile = jest
        .fn()
        .mockImplementationOnce(() => a.edit({ name: 'During' }));
      await a.sync({
        ...a.api,
        [method]: (...given) => a.api[method](...given).finally(editMeanwhile),
      });
      await settle();
      expect(b.negroni()).toMatchObject({ name: 'During', garnish: 'Peel' });
    },
  );

  test('an invalid edit stays on the phone, needing attention, and blocks no other', async () => {
    const { a, b, settle } = await twoPhones();
    const sixtyLines = () => ({
      lines: Array.from({ length: 60 }, () => line('Rum')),
    });
    a.edit(sixtyLines());
    await a.sync();
    b.edit(sixtyLines());
    b.commit(add(draftRecipe({ name: 'Sour' })));
    await b.sync();
    b.restart();
    const { id, lines } = b.negroni();
    expect([...b.state().outbox.keys()]).toEqual([id]);
    expect(b.state().sync.refusals[id].message).toBe(
      'lines: Use 100 rows or fewer',
    );
    b.edit({ lines: lines.slice(0, 5) });
    await settle();
    expect(a.negroni().lines).toHaveLength(65);
    expect(b.state().sync.refusals).toEqual({});
  });

  test('another user’s ids and cursor give nothing, and the refused edit becomes a private copy', async () => {
    const { a } = await twoPhones();
    const theirs = a.negroni();
    const other = syncPhone(server.url, (await server.register()).token);
    other.commit(
      add({ ...theirs, name: 'Mine' }),
      add(
        draftList({
          name: 'List',
          currency: 'GBP',
          entries: [{ id: theirs.id, order: 0 }],
        }),
      ),
    );
    const since = a.state().sync.cursor;
    const [stolen] = unsentChanges(other.state());
    const planted = {
      ...stolen,
      record: { ...stolen.record, id: 'planted', teamId: theirs.ownerId },
    };
    expect(await other.api.get(`/sync?since=${since}`)).toMatchObject({
      records: [],
    });
    expect(
      (
        await other.api.post('/sync', {
          body: { device: 'x', since, changes: [stolen, planted] },
        })
      ).results,
    ).toEqual([{ status: 403 }, { status: 403 }]);

    await other.sync();
    await a.sync();
    const { library, sync, outbox } = other.state();
    const copies = [...library.recipe.values()];
    expect([...a.state().library.recipe.values()]).toEqual([theirs]);
    expect(copies).toMatchObject([{ name: 'Mine', version: 1 }]);
    expect([...library.list.values()]).toMatchObject([
      { entries: [{ id: copies[0].id }] },
    ]);
    expect([sync.keptCopies, outbox.size]).toEqual([[copies[0].id], 0]);
  });
});

describe('the cursor', () => {
  test('a large library goes in batches and pages, and one edit then costs under 2 KB', async () => {
    const many = Array.from({ length: 2_100 }, (_, n) =>
      draftRecipe({ name: `Drink ${n}` }),
    );
    const { a, b } = await twoPhones(...many);
    expect(await b.api.get('/sync')).toMatchObject({ remaining: 1_101 });
    a.edit({ name: 'Edited' });
    await a.sync();
    const pullFor = phone =>
      phone.api.get(`/sync?since=${phone.state().sync.cursor}`);
    expect((await pullFor(a)).records).toEqual([]);
    expect((await pullFor(b)).records).toMatchObject([{ name: 'Edited' }]);
    expect(JSON.stringify(await pullFor(b)).length).toBeLessThan(2_000);
  });

  test('a poll that finds nothing writes nothing', async () => {
    const { b } = await twoPhones();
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
      const { a, token } = await twoPhones();
      const negroni = a.negroni();
      await server.dataSource.query(`DELETE FROM recipes; ${restore}`);
      await a.sync();
      expect(
        (await server.request('GET', '/sync', { token })).body.records,
      ).toEqual([negroni]);
    },
  );
});

test.each([
  ['since', { device: 'x', changes: [], since: 'not a cursor' }],
  ['device', { device: 7, changes: [] }],
  ['changes', { device: 'x' }],
  ['changes', { device: 'x', changes: 'all' }],
  ['changes', { device: 'x', changes: Array(1_001).fill(0) }],
])('a bad %s is refused by name', async (field, body) => {
  const reply = await server.request('POST', '/sync', {
    ...(await server.register()),
    body,
  });
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([
    400,
    [field],
  ]);
});

test('each change of a push is answered alone', async () => {
  const { a } = await twoPhones();
  const sent = fields => ({
    record: { ...a.negroni(), id: 'twice', ...fields },
    paths: { '*': 1 },
  });
  const changes = [
    null,
    sent({ name: 'a\0' }),
    sent({ glass: '\ud800' }),
    sent({ dilutionPct: 20 }),
    sent(),
    sent(),
  ];
  const { results } = await a.api.post('/sync', {
    body: { device: 'x', changes },
  });
  expect(
    results.map(({ status, message }) => message?.split(':')[0] ?? status),
  ).toEqual(['paths', 'name', 'glass', 'dilutionPct', 201, 200]);
});
