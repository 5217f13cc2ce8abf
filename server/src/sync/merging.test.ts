import { draftList } from '../../../shared/records/drafts';
import { change, remove } from '../../../shared/records/edits';
import { timeOf } from '../../../shared/sync/clock';
import { createPhonePair } from '../../../test/support/phonePair';
import { startTestServer } from '../../../test/support/testServer';

const YEAR_MS = 365 * 24 * 3_600_000;

/** Lets a later edit be later by both phones' clocks. */
const waitForClockTick = () => new Promise(resolve => setTimeout(resolve, 5));

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const dropPostReplies = ({ api }) => ({
  ...api,
  post: (...args) =>
    api.post(...args).then(() => Promise.reject(new Error('lost'))),
});

test('the last write wins in each field, whichever arrives first, and the version rises', async () => {
  const { a, b, syncBoth } = await createPhonePair(server);
  b.edit({ name: 'Earlier', glass: 'Rocks' });
  await waitForClockTick();
  a.edit({ name: 'Later' });
  await syncBoth();
  expect(a.getNegroni()).toMatchObject({
    name: 'Later',
    glass: 'Rocks',
    version: 3,
  });
});

test('1 oz on one phone and 35 on another never make 35 oz', async () => {
  const { a, b, syncBoth } = await createPhonePair(server);
  const [gin] = a.getNegroni().lines;
  a.edit({ lines: [{ ...gin, amount: '1', unit: 'oz' }] });
  await waitForClockTick();
  b.edit({ lines: [{ ...gin, amount: '35' }] });
  await syncBoth();
  expect(a.getNegroni().lines).toMatchObject([{ amount: '35', unit: 'ml' }]);
});

test('two people adding to one list both succeed', async () => {
  const list = draftList({ name: 'Menu', currency: 'GBP' });
  const { a, b, syncBoth } = await createPhonePair(server, list);
  a.commit(change(list, { entries: [{ id: 'sour', order: 0 }] }));
  b.commit(change(list, { entries: [{ id: 'fizz', order: 0 }] }));
  await syncBoth();
  expect(a.state().library.list.get(list.id).entries).toMatchObject([
    { id: 'fizz' },
    { id: 'sour' },
  ]);
});

test('a deleted record stays deleted when another field is edited later', async () => {
  const { a, b, syncBoth } = await createPhonePair(server);
  a.commit(remove(a.getNegroni()));
  await waitForClockTick();
  b.edit({ glass: 'Rocks' });
  await syncBoth();
  expect(b.getNegroni()).toMatchObject({ deleted: true, glass: 'Rocks' });
});

test.each([YEAR_MS, -YEAR_MS])(
  'a clock that is %i ms out can edit, gains nothing, and is set right',
  async skewMs => {
    const { a, b, syncBoth } = await createPhonePair(server);
    a.clock.skewMs = skewMs;
    a.edit({ name: 'Skewed' });
    await syncBoth();
    expect(b.getNegroni().name).toBe('Skewed');
    b.edit({ name: 'Right' });
    a.edit({ glass: 'Rocks' });
    expect(
      Math.abs(timeOf(a.getNegroni().stamps.glass) - Date.now()),
    ).toBeLessThan(60_000);
    await syncBoth();
    expect(a.getNegroni().name).toBe('Right');
    expect(timeOf(a.getNegroni().stamps.name)).toBeLessThanOrEqual(Date.now());
  },
);

test('a replayed change does nothing, even beside a newer one from a fast clock', async () => {
  const { a, b, syncBoth } = await createPhonePair(server);
  a.clock.skewMs = YEAR_MS;
  a.edit({ name: 'First' });
  await expect(a.sync(dropPostReplies(a))).rejects.toThrow('lost');
  await b.sync();
  b.edit({ name: 'Second' });
  await b.sync();
  a.edit({ glass: 'Rocks' });
  await syncBoth();
  expect(a.getNegroni()).toMatchObject({
    name: 'Second',
    glass: 'Rocks',
    version: 4,
  });
});

test.each(['get', 'post'])(
  'an edit made while a %s is under way survives',
  async method => {
    const { a, b, syncBoth } = await createPhonePair(server);
    b.edit({ garnish: 'Peel' });
    await b.sync();
    a.edit({ name: 'Before' });
    const editDuringRequest = jest
      .fn()
      .mockImplementationOnce(() => a.edit({ name: 'During' }));
    await a.sync({
      ...a.api,
      [method]: (...args) => a.api[method](...args).finally(editDuringRequest),
    });
    await syncBoth();
    expect(b.getNegroni()).toMatchObject({ name: 'During', garnish: 'Peel' });
  },
);
