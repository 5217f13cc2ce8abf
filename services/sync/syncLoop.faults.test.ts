import { firstPush } from '../../dev/samples/firstPush';
import { draftRecipe } from '../../shared/records/drafts';
import { change } from '../../shared/records/edits';
import { loopingPhone } from '../../test/support/loopingPhone';
import { until } from '../../test/support/until';

let phone;
let server;
beforeEach(async () => {
  phone = await loopingPhone();
  server = phone.server;
});
afterEach(() => phone.close());

const drink = id => phone.state().library.recipe.get(id);
const edit = (id, fields) => phone.commit(change(drink(id), fields));

/** Starts a sync, and stops it where the server has answered `route` but the phone hasn't heard. */
async function stallAt(route) {
  let release;
  await phone.pass(0);
  server.delay(route, new Promise(resolve => (release = resolve)));
  const ended = phone.loop.syncNow().catch(() => {});
  await until(() => server.handled.includes(route));
  server.recover();
  return () => {
    release();
    return ended;
  };
}

describe('a slow server', () => {
  it('is waited for', async () => {
    server.delay('POST /sync', 50);
    phone.addDrink('Negroni');
    await phone.pass(1_000);
    expect(phone.state().outbox.size).toBe(0);
  });

  it('loses no edit that is made during a push', async () => {
    const id = phone.addDrink('Negroni');
    const finish = await stallAt('POST /sync');
    edit(id, { name: 'Boulevardier' });
    await finish();
    expect(drink(id).name).toBe('Boulevardier');
    await phone.pass(1_000);
    expect(await phone.onServer()).toMatchObject([{ name: 'Boulevardier' }]);
  });

  it('loses no edit that is made during a pull of the same record', async () => {
    const id = phone.addDrink('Negroni');
    await phone.pass(1_000);
    await phone.api.post('/sync', {
      body: firstPush('other', [{ ...drink(id), glass: 'Coupe' }]),
    });
    await phone.pass(1_000);
    const finish = await stallAt('GET /sync');
    edit(id, { name: 'Boulevardier' });
    await finish();
    expect(drink(id)).toMatchObject({ name: 'Boulevardier', glass: 'Coupe' });
    await phone.pass(1_000);
    expect(await phone.onServer()).toMatchObject([drink(id)]);
  });

  it('is given up on when it never answers, and tried again', async () => {
    phone.addDrink('Negroni');
    await stallAt('POST /sync');
    await phone.pass(30_000);
    expect(phone.status()).toMatchObject({
      phase: 'failed',
      problem: expect.stringContaining('too long'),
    });
    expect(phone.state().outbox.size).toBe(1);
    await phone.pass(2_000);
    expect(phone.state().outbox.size).toBe(0);
  });

  it('changes nothing on a phone that has stopped syncing', async () => {
    await phone.api.post('/sync', {
      body: firstPush('other', [draftRecipe({ name: 'Gimlet' })]),
    });
    const finish = await stallAt('GET /sync');
    phone.stop();
    await finish();
    expect(phone.state().library.recipe.size).toBe(0);
  });
});

describe('a failing server', () => {
  it.each([429, 500, 503, 'request lost', 'reply lost'])(
    'gets the edit exactly once after %s',
    async fault => {
      server.fail('POST /sync', fault);
      phone.addDrink('Negroni');
      await phone.pass(1_000);
      expect(phone.status().phase).toBe('failed');
      expect(phone.state().outbox.size).toBe(1);

      server.recover();
      await phone.pass(2_000);
      expect(phone.status()).toMatchObject({ phase: 'idle', problem: null });
      expect(await phone.onServer()).toMatchObject([
        { name: 'Negroni', version: 1 },
      ]);
      expect(phone.onUnauthorised).not.toHaveBeenCalled();
    },
  );

  it('is asked half as often each time, down to every two minutes, until it recovers', async () => {
    server.fail('GET /sync', 503);
    await phone.pass(15_000);
    for (const seconds of [2, 4, 8, 16, 32, 64, 120, 120]) {
      expect(await phone.pass(seconds * 740)).toHaveLength(0);
      expect(await phone.pass(seconds * 260)).toHaveLength(1);
    }
    server.recover();
    await phone.pass(120_000);
    server.fail('GET /sync', 503);
    expect(await phone.pass(15_000)).toHaveLength(1);
    expect(await phone.pass(2_000)).toHaveLength(1);
  });

  it('is sent everything again after it is restored from a backup', async () => {
    const id = phone.addDrink('Negroni');
    await phone.pass(1_000);
    const { stamp } = drink(id);
    server.restoreEmptyBackup();
    await phone.pass(15_000);
    expect(await phone.onServer()).toMatchObject([{ id, stamp }]);
  });
});

describe('a refusing server', () => {
  it('leaves an invalid edit on the phone until it is put right, and takes the others', async () => {
    const id = phone.addDrink('Negroni');
    phone.addDrink('Gimlet');
    server.refuse(id, { status: 400, message: 'name: Too bitter' });
    await phone.pass(1_000);
    expect(phone.state().sync.refusals[id].message).toBe('name: Too bitter');
    expect(await phone.pass(15_000)).toEqual(['GET /sync']);
    expect(await phone.onServer()).toMatchObject([{ name: 'Gimlet' }]);

    server.recover();
    edit(id, { name: 'Americano' });
    await phone.pass(1_000);
    expect(phone.state().sync.refusals).toEqual({});
    expect(await phone.onServer()).toHaveLength(2);
  });

  it('leaves a forbidden edit as a private copy', async () => {
    const id = phone.addDrink('Negroni');
    server.refuse(id, { status: 403 });
    await phone.pass(1_000);
    const [copy, ...others] = await phone.onServer();
    expect(others).toEqual([]);
    expect(copy.id).not.toBe(id);
    expect(drink(copy.id).name).toContain('Negroni');
  });

  it('reports a token that has ended, and leaves the edit queued', async () => {
    await phone.api.post('/auth/logout');
    const id = phone.addDrink('Negroni');
    await phone.pass(1_000);
    expect(phone.onUnauthorised).toHaveBeenCalledTimes(1);
    expect(drink(id).name).toBe('Negroni');
    expect(phone.state().outbox.has(id)).toBe(true);
  });
});
