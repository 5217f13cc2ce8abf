import { firstPush } from '../../dev/samples/firstPush';
import { withOwnIds } from '../../dev/samples/ownIds';
import { sampleBar } from '../../dev/samples/sampleBar';
import { draftRecipe } from '../../shared/records/drafts';
import { change } from '../../shared/records/edits';
import { libraryOf } from '../../shared/records/library';
import { applyEdit } from '../../shared/sync/applyEdit';
import { makeStamp, timeOf } from '../../shared/sync/clock';
import { getReadOnlyFields } from '../../shared/sync/pulledRecord';
import { SYNC_LIMITS } from '../../shared/sync/wire';
import { SERVERS } from './servers';

const YEAR_MS = 365 * 24 * 3_600_000;

const drinks = length =>
  Array.from({ length }, (_, index) => draftRecipe({ name: `Sour ${index}` }));

/** A device's second change, made at this time. */
function edit(device, time, before, fields) {
  const { record, paths } = applyEdit(
    before,
    change(before, fields),
    makeStamp(time, 0, device),
  );
  return {
    device,
    changes: [
      { record, paths: Object.fromEntries(paths.map(path => [path, 2])) },
    ],
  };
}

describe.each(SERVERS)('sync on %s', (_name, start) => {
  let server;
  let user;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    user = await server.register();
  });
  afterAll(() => server.close());

  const push = async (body, { token } = user) =>
    (await server.request('POST', '/sync', { token, body })).body;
  const pull = async (since = '', { token } = user) =>
    (
      await server.request('GET', `/sync?${new URLSearchParams({ since })}`, {
        token,
      })
    ).body;

  async function savedDrink() {
    await push(firstPush('a', drinks(1), 1_000));
    return (await pull()).records[0];
  }

  it('gives back every kind of record as it was sent, and only once', async () => {
    const sent = firstPush('a', withOwnIds(sampleBar()));
    const placement = { ownerId: user.profile.id, teamId: null, version: 1 };
    expect((await push(sent)).results).toEqual(
      sent.changes.map(() => ({ status: 201, ...placement })),
    );

    const { records, cursor, ...rest } = await pull();
    expect(libraryOf(records)).toEqual(
      libraryOf(
        sent.changes.map(({ record }) => ({
          ...record,
          ...getReadOnlyFields(record, ''),
          ...placement,
          updatedAt: expect.any(String),
        })),
      ),
    );
    expect(rest).toEqual({
      profile: user.profile,
      remaining: 0,
      teams: [],
      revocations: [],
      time: expect.any(Number),
    });
    expect((await pull(cursor)).records).toEqual([]);
  });

  it('keeps the later edit of each field, whichever arrives first', async () => {
    const drink = await savedDrink();
    await push(edit('a', 3_000, drink, { name: 'Later' }));
    const { results } = await push(
      edit('b', 2_000, drink, { name: 'Earlier', glass: 'Coupe' }),
    );
    expect(results).toMatchObject([
      { status: 200, record: { name: 'Later', glass: 'Coupe', version: 3 } },
    ]);
    expect((await pull()).records).toEqual([
      { ...results[0].record, updatedAt: expect.any(String) },
    ]);
  });

  it('sets updatedAt to the server’s time of the last change', async () => {
    const drink = await savedDrink();
    const { time } = await pull();
    await push(edit('a', 2_000, drink, { name: 'Gimlet' }));
    const [{ updatedAt }] = (await pull()).records;
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(time);
  });

  it('keeps a record deleted when another field is edited', async () => {
    const drink = await savedDrink();
    await push(edit('a', 2_000, drink, { deleted: true }));
    await push(edit('b', 3_000, drink, { name: 'Gimlet' }));
    expect((await pull()).records).toMatchObject([
      { deleted: true, name: 'Gimlet' },
    ]);
  });

  it('clamps a stamp from the future, and ignores its repeat', async () => {
    const fast = edit('a', Date.now() + YEAR_MS, await savedDrink(), {
      name: 'Gimlet',
    });
    const { results, time } = await push(fast);
    expect(timeOf(results[0].record.stamps.name)).toBeLessThanOrEqual(time);

    const { cursor } = await pull();
    expect((await push(fast)).results).toEqual(results);
    expect((await pull(cursor)).records).toEqual([]);
  });

  it('spares a phone its own push, but never skips another’s', async () => {
    const { cursor: since } = await pull();
    const own = await push({ ...firstPush('a', drinks(1)), since });
    expect((await pull(own.cursor)).records).toEqual([]);

    const [theirs] = drinks(1);
    await push(firstPush('b', [theirs]));
    const next = await push({
      ...firstPush('a', drinks(1)),
      since: own.cursor,
    });
    expect((await pull(next.cursor)).records.map(({ id }) => id)).toContain(
      theirs.id,
    );
  });

  it('refuses an invalid record alone', async () => {
    const [bad, good] = drinks(2);
    const { results } = await push(
      firstPush('a', [{ ...bad, name: '' }, good]),
    );
    expect(results).toMatchObject([
      { status: 400, message: expect.stringContaining('name') },
      { status: 201 },
    ]);
    expect((await pull()).records).toMatchObject([{ id: good.id }]);
  });

  it('neither shows nor changes another user’s record', async () => {
    const { cursor } = await pull();
    const drink = await savedDrink();
    const stranger = await server.register();
    const { results } = await push(
      edit('b', 2_000, drink, { name: 'Mine' }),
      stranger,
    );
    expect(results).toEqual([{ status: 403 }]);
    expect((await pull(cursor, stranger)).records).toEqual([]);
    expect((await pull()).records).toEqual([drink]);
  });

  it('takes and gives a large library in pages', async () => {
    const all = drinks(SYNC_LIMITS.batch + 1);
    expect(await push(firstPush('a', all))).toMatchObject({
      statusCode: 400,
      fields: { changes: expect.any(String) },
    });
    await push(firstPush('a', all.slice(0, 2)));
    await push(firstPush('a', all.slice(2)));

    const first = await pull();
    const second = await pull(first.cursor);
    expect([first.remaining, second.remaining]).toEqual([1, 0]);
    expect(
      [...first.records, ...second.records].map(({ id }) => id).sort(),
    ).toEqual(all.map(({ id }) => id).sort());
  });

  it('names a cursor that it can’t read', async () => {
    expect(await pull('not a cursor')).toMatchObject({
      statusCode: 400,
      fields: { since: expect.any(String) },
    });
  });
});
