import { shown, syncNow, test } from './support/account';
import {
  addRecipe,
  button,
  expect,
  openApp,
  registerUser,
  restart,
  startRecipe,
  textbox,
} from './support';

const setStorageFull = (page, isFull) =>
  page.evaluate(
    value => localStorage.setItem('full-storage', value),
    String(isFull),
  );

/** Truncates the stored JSON of the record with this name, in the preview's write log. */
const corruptStoredRecord = (page, name) =>
  page.evaluate(async recordName => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('pourbook-preview'));
    const log = database.transaction('log', 'readwrite').objectStore('log');
    const [store, key, json] = (await getResult(log.getAll()))
      .flat()
      .findLast(([, , value]) => value?.includes(`"name":"${recordName}"`));
    log.add([[store, key, json.slice(0, 40)]]);
    await new Promise(resolve => (log.transaction.oncomplete = resolve));
  }, name);

test('a save on a full phone keeps the form, and works once there is room', async ({
  page,
}) => {
  await openApp(page);
  await startRecipe(page);
  await textbox(page, 'Name').fill('Gimlet');
  await setStorageFull(page, true);
  await button(page, 'Save').click();
  await expect(shown(page, /out of storage/)).toBeVisible();

  await setStorageFull(page, false);
  await button(page, 'Save').click();
  await button(page, 'Scale').waitFor();
  await restart(page);
  await expect(shown(page, 'Gimlet')).toHaveCount(1);
});

test('a corrupt record is reported, and the rest of the library opens', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await corruptStoredRecord(page, 'Negroni');
  await restart(page);
  await expect(shown(page, /couldn’t read 1 saved record/)).toBeVisible();
  await expect(shown(page, /^Daiquiri$/)).toBeVisible();
});

test('a corrupt record that had synced comes back from the server', async ({
  phoneOf,
}) => {
  const page = await phoneOf(await registerUser());
  await addRecipe(page, { name: 'Gimlet', lines: [] });
  await button(page, 'Back').click();
  await syncNow(page);
  await corruptStoredRecord(page, 'Gimlet');
  await restart(page);
  await expect(shown(page, /couldn’t read 1 saved record/)).toBeVisible();
  await expect(shown(page, 'Gimlet')).toBeVisible();
});
