import { firstPush } from '../../dev/samples/firstPush';
import { largeLibrary } from '../../dev/samples/largeLibrary';
import { draftRecipe } from '../../shared/records/drafts';
import { add } from '../../shared/records/edits';
import { loopingPhone } from '../../test/support/loopingPhone';
import { until } from '../../test/support/until';

const PULL = ['GET /sync'];
const PUSH_AND_PULL = ['POST /sync', 'GET /sync'];
const HOUR = 3_600_000;

let phone;
beforeEach(async () => {
  phone = await loopingPhone();
});
afterEach(() => phone.close());

const pushElsewhere = records =>
  phone.api.post('/sync', { body: firstPush('other', records) });

it('syncs when it starts, and then every 15 seconds', async () => {
  expect(phone.status()).toMatchObject({ phase: 'idle', syncedAt: Date.now() });
  expect(await phone.pass(14_999)).toEqual([]);
  expect(await phone.pass(1)).toEqual(PULL);
  expect(await phone.pass(15_000)).toEqual(PULL);
});

it('sends a burst of edits as one push', async () => {
  phone.addDrink('Negroni');
  expect(await phone.pass(100)).toEqual([]);
  phone.addDrink('Gimlet');
  expect(await phone.pass(1_000)).toEqual(PUSH_AND_PULL);
  expect(phone.state().outbox.size).toBe(0);
  expect(await phone.onServer()).toHaveLength(2);
});

it('sends a changed setting', async () => {
  const { commit, settings } = phone.state();
  commit([], { settings: { ...settings, unit: 'oz' } });
  await phone.pass(1_000);
  expect(await phone.api.get('/account')).toMatchObject({ unit: 'oz' });
});

it('waits while offline, and syncs on reconnecting', async () => {
  phone.setOnline(false);
  phone.addDrink('Negroni');
  expect(await phone.pass(HOUR)).toEqual([]);
  expect(phone.status().phase).toBe('offline');
  phone.setOnline(true);
  expect(await phone.pass(0)).toEqual(PUSH_AND_PULL);
});

it('sends the last edit on going to the back, then rests until it is in front', async () => {
  phone.addDrink('Negroni');
  phone.loop.setActive(false);
  expect(await phone.pass(0)).toEqual(PUSH_AND_PULL);
  expect(await phone.pass(HOUR)).toEqual([]);
  phone.loop.setActive(true);
  expect(await phone.pass(0)).toEqual(PULL);
});

it('fetches at once on a refresh, and once for several', async () => {
  await pushElsewhere([draftRecipe({ name: 'Gimlet' })]);
  await phone.pass(0);
  await Promise.all([phone.loop.syncNow(), phone.loop.syncNow()]);
  expect(phone.state().library.recipe.size).toBe(1);
  expect(phone.server.handled).toEqual(PULL);
});

it('does nothing once it is stopped', async () => {
  phone.stop();
  phone.addDrink('Negroni');
  phone.loop.setActive(true);
  expect(await phone.pass(HOUR)).toEqual([]);
});

it.each([
  ['up', async records => phone.state().commit(records.map(add))],
  [
    'down',
    records =>
      Promise.all(
        [records.slice(0, 600), records.slice(600)].map(pushElsewhere),
      ),
  ],
])('shows progress on a large sync %s', async (direction, prepare) => {
  const records = largeLibrary({ recipes: 100, products: 1_000 });
  await prepare(records);
  const shown = [];
  phone.loop.status.subscribe(({ progress }) => shown.push(progress));
  const syncResult = phone.loop.syncNow();
  await until(async () => {
    await jest.advanceTimersByTimeAsync(1);
    return shown.length > 0 && phone.status().phase === 'idle';
  });
  await syncResult;
  const partialProgress = shown.find(
    progress => progress?.done > 0 && progress.done < records.length,
  );
  expect(partialProgress).toMatchObject({ direction, total: records.length });
  expect(phone.status().progress).toBeNull();
  expect(phone.state().library.product.size).toBe(1_000);
  expect(phone.state().outbox.size).toBe(0);
});
