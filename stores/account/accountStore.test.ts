import { PATHS } from '../../services/routes';
import { draftProduct, draftRecipe } from '../../shared/records/drafts';
import { add, change } from '../../shared/records/edits';
import { testDevice } from '../../test/support/testDevice';
import { SAVED_LAYOUTS_NOTE } from '../savedLayouts';
import { openAccountStore } from './accountStore';
import { LOCAL_STORE, storeNameOf } from './savedAccount';

const BAR = 'https://bar.example';
const OTHER = 'https://other.example';

let device;
let stop;
let sent;
let status;

const settle = () => new Promise(resolve => setImmediate(resolve));

async function launch() {
  stop?.();
  const store = openAccountStore(device, BAR);
  stop = store.getState().start();
  await settle();
  return store.getState;
}

const reply = (id, token = `token-${id}`) => ({
  token,
  profile: {
    id,
    email: `${id}@bar.example`,
    emailConfirmed: true,
    displayName: id,
    unit: 'oz',
    currency: 'USD',
  },
});
const contents = app => app().library.getState();
const addRecipe = (app, name) =>
  contents(app).commit([add(draftRecipe({ name }))]);
const recipes = app => [...contents(app).library.recipe.values()];
const names = app => recipes(app).map(recipe => recipe.name);

async function ownerWithNegroni() {
  const app = await launch();
  await app().signIn(BAR, reply('owner'));
  addRecipe(app, 'Negroni');
  return app;
}

beforeEach(() => {
  // Offline, so that the only requests are the account's own.
  device = testDevice({
    network: {
      watch(listener) {
        listener(false);
        return () => {};
      },
    },
  });
  sent = [];
  status = 200;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, { headers }) => {
      sent.push([url, new Headers(headers).get('authorization')]);
      return Response.json({ message: 'Refused' }, { status });
    });
});

afterEach(() => stop());

test('the library opens without waiting for the keychain', async () => {
  await ownerWithNegroni();
  device.secrets.get = () => new Promise(() => {});
  const app = await launch();
  expect(names(app)).toEqual(['Negroni']);
  expect(contents(app).settings).toEqual({ unit: 'oz', currency: 'USD' });
  expect(app().expired).toBe(false);
});

test('unsent edits wait for their own account, unseen by others', async () => {
  const app = await ownerWithNegroni();
  app().signOut();
  await settle();
  expect(sent).toEqual([[BAR + PATHS.logout, 'Bearer token-owner']]);
  expect(await device.secrets.get('token')).toBeUndefined();
  expect(names(app)).toEqual([]);
  await app().signIn(BAR, reply('colleague'));
  expect(names(app)).toEqual([]);
  await app().signIn(OTHER, reply('owner'));
  expect(names(app)).toEqual([]);
  await app().signIn(BAR, reply('owner'));
  expect(names(app)).toEqual(['Negroni']);
  expect(contents(app).outbox.size).toBe(1);
});

test('a 401 drops the token and keeps the library usable', async () => {
  const before = await ownerWithNegroni();
  status = 401;
  await expect(before().api.get(PATHS.sync)).rejects.toThrow();
  expect(before()).toMatchObject({ expired: true, loop: null });
  const app = await launch();
  addRecipe(app, 'Gimlet');
  expect(app().expired).toBe(true);
  expect(names(app)).toEqual(['Negroni', 'Gimlet']);
});

test('neither a network failure nor a 401 for an old token signs anyone out', async () => {
  const app = await ownerWithNegroni();
  const oldApi = app().api;
  await app().signIn(BAR, reply('owner', 'newer'));
  status = 401;
  await expect(oldApi.get(PATHS.sync)).rejects.toThrow();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(app().api.get(PATHS.sync)).rejects.toThrow();
  expect(app().expired).toBe(false);
});

test('a sign-in cut short never sends its token to the earlier server', async () => {
  const before = await ownerWithNegroni();
  jest
    .spyOn(device.storage.open('sign-in'), 'set')
    .mockImplementationOnce(() => {
      throw new Error('Crash');
    });
  await expect(
    before().signIn(OTHER, reply('owner', 'foreign')),
  ).rejects.toThrow('Crash');
  await (await launch())().api.get(PATHS.sync);
  expect(sent).toEqual([[BAR + PATHS.sync, null]]);
});

test('a phone set up from a backup signs in with its own device id', async () => {
  const originalDeviceId = contents(await ownerWithNegroni()).clock.device;
  device.secrets = testDevice().secrets;
  const app = await launch();

  await app().signIn(BAR, reply('owner'));

  expect(contents(app).clock.device).not.toBe(originalDeviceId);
});

test('a reinstall clears the token that the keychain kept', async () => {
  await ownerWithNegroni();
  device.storage = testDevice().storage;
  expect((await launch())().account).toBeNull();
  expect(await device.secrets.get('token')).toBeUndefined();
});

test('deleting erases that account alone, once the server agrees', async () => {
  addRecipe(await launch(), 'Gimlet');
  const app = await ownerWithNegroni();
  const stored = device.storage.open(storeNameOf(app().account));
  status = 400;
  await expect(app().deleteAccount('wrong')).rejects.toThrow();
  expect(stored.keys()).not.toEqual([]);
  status = 200;
  await app().deleteAccount('right');
  expect(stored.keys()).toEqual([]);
  expect(names(app)).toEqual(['Gimlet']);
});

test('local work moves whole: deleted and unreadable records too', async () => {
  const gin = draftProduct({ name: 'Gin', currency: 'GBP', deleted: true });
  contents(await launch()).commit([add(gin)]);
  device.storage.open(LOCAL_STORE).set('r/torn', '{"name":"Sazer');
  const before = await ownerWithNegroni();
  before().moveLocalWork();
  const { library, outbox, setAside } = contents(await launch());
  expect(library.product.get(gin.id).deleted).toBe(true);
  expect(outbox.has(gin.id)).toBe(true);
  expect(setAside).toEqual(['{"name":"Sazer']);
  expect(device.storage.open(LOCAL_STORE).keys()).toEqual([]);
});

test('remembered price-list columns move with local work', async () => {
  const layouts = [
    {
      signature: 'name|price',
      overrides: { priceBasis: 'pack' },
      currency: 'GBP',
      questionIds: [],
    },
  ];
  contents(await launch()).commit([], {
    notes: { [SAVED_LAYOUTS_NOTE]: layouts },
  });
  const app = await ownerWithNegroni();
  app().moveLocalWork();
  expect(contents(await launch()).notes[SAVED_LAYOUTS_NOTE]).toEqual(layouts);
});

test('a move that was cut short is finished without undoing later edits', async () => {
  addRecipe(await launch(), 'Gimlet');
  const before = await ownerWithNegroni();
  jest.spyOn(device.storage, 'erase').mockImplementationOnce(() => {
    throw new Error('Crash');
  });
  expect(before().moveLocalWork).toThrow('Crash');
  contents(before).commit([change(recipes(before)[1], { name: 'Gin Gimlet' })]);

  const app = await launch();
  expect(app().account.moving).toBe(true);
  app().moveLocalWork();
  expect(names(app)).toEqual(['Negroni', 'Gin Gimlet']);
  app().signOut();
  expect(names(app)).toEqual([]);
});
