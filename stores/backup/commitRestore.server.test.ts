import { planRestore, requiresSync } from '../../shared/backup/planRestore';
import { readBackup } from '../../shared/backup/readBackup';
import { deleteIngredient } from '../../shared/bar/changes';
import { runTaskSync } from '../../shared/parsing/task';
import { derivedId } from '../../shared/records/derivedId';
import { add, change, remove } from '../../shared/records/edits';
import {
  createLocalStore,
  exportFile,
  getLiveNames,
  getLiveRecords,
  restoreFile,
} from '../../test/support/backups';
import { line, product, recipe } from '../../test/support/barRecords';
import { syncPhone } from '../../test/support/syncPhone';
import { startTestServer } from '../../test/support/testServer';
import { createTestTeam, createTestUser } from '../../test/support/testTeam';
import { getBackupContext } from './getBackupContext';

let server, gin, martini;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => {
  gin = product('Gin');
  martini = recipe([line(60, gin)], { name: 'Martini' });
});

async function saveAndExport({ phone }, records = [gin, martini]) {
  phone.commit(...records.map(add));
  await phone.sync();
  return exportFile(phone.store);
}

async function restoreAndSync(phone, file) {
  await phone.sync();
  const { savedEdits } = restoreFile(phone.store, file);
  await phone.sync();
  return savedEdits;
}

function checkRequiresSync(user, phone, file) {
  const backup = runTaskSync(readBackup(file));
  const context = getBackupContext(phone.state(), user.profile.id);
  return requiresSync(
    runTaskSync(planRestore(backup, context)),
    backup,
    context,
  );
}

const findByName = (phone, name) =>
  getLiveRecords(phone.store).find(record => record.name === name);

describe('one account', () => {
  let user, newPhone;

  beforeEach(async () => {
    user = await createTestUser(server);
    newPhone = syncPhone(server.url, user.token);
  });

  test('a restore on a new phone undeletes on the other phones', async () => {
    const file = await saveAndExport(user);
    user.phone.commit(...deleteIngredient(gin, user.phone.state().library));
    await user.phone.sync();
    await restoreAndSync(newPhone, file);
    await user.phone.sync();
    expect(getLiveNames(user.phone.store)).toEqual(['Gin', 'Martini']);
    expect(findByName(user.phone, 'Martini').lines[0].pantryItemId).toBe(
      gin.id,
    );
  });

  test('an offline restore keeps a line that another phone has edited', async () => {
    const file = await saveAndExport(user);
    user.phone.commit(...deleteIngredient(gin, user.phone.state().library));
    await user.phone.sync();
    await newPhone.sync();
    const pulled = findByName(newPhone, 'Martini');
    newPhone.commit(
      change(pulled, { lines: [{ ...pulled.lines[0], freeText: 'Vodka' }] }),
    );
    await newPhone.sync();
    restoreFile(user.phone.store, file);
    await user.phone.sync();
    expect(findByName(user.phone, 'Martini').lines[0].freeText).toBe('Vodka');
  });

  test('a phone that has not pulled must sync first', async () => {
    expect(checkRequiresSync(user, newPhone, await saveAndExport(user))).toBe(
      true,
    );
  });

  test('a phone that lacks newer records must sync first', async () => {
    await newPhone.sync();
    expect(checkRequiresSync(user, newPhone, await saveAndExport(user))).toBe(
      true,
    );
  });

  test('undeleting needs no sync', async () => {
    const file = await saveAndExport(user);
    user.phone.commit(remove(martini));
    expect(checkRequiresSync(user, user.phone, file)).toBe(false);
  });

  test('two phones that restore offline create one copy', async () => {
    const file = await saveAndExport(user);
    user.phone.commit(change(gin, { price: '31' }));
    await user.phone.sync();
    await newPhone.sync();
    restoreFile(user.phone.store, file);
    restoreFile(newPhone.store, file);
    await user.phone.sync();
    await newPhone.sync();
    expect(getLiveNames(newPhone.store)).toEqual([
      'Gin',
      'Gin (backup 2027-01-08)',
      'Martini',
    ]);
  });

  test('a later edit that the exporting phone had not pushed wins', async () => {
    await user.phone.sync();
    user.phone.commit(add(gin));
    const file = exportFile(user.phone.store);
    user.phone.commit(change(gin, { price: '31' }));
    await restoreAndSync(newPhone, file);
    await user.phone.sync();
    await newPhone.sync();
    expect(getLiveRecords(newPhone.store)).toMatchObject([{ price: '31' }]);
  });

  test('another account’s backup syncs under derived ids', async () => {
    const file = await saveAndExport(await createTestUser(server));
    await restoreAndSync(user.phone, file);
    await restoreAndSync(newPhone, file);
    const expectedId = derivedId(`backup/${user.profile.id}`, gin.id);
    expect(getLiveRecords(newPhone.store)).toMatchObject([
      { id: expectedId, price: '28' },
      { lines: [{ pantryItemId: expectedId }] },
    ]);
  });

  test('a local-only restore that moved into an account is not added again', async () => {
    const file = await saveAndExport(await createTestUser(server));
    const localStore = createLocalStore();
    restoreFile(localStore, file);
    user.phone.commit(...getLiveRecords(localStore).map(add));
    expect(await restoreAndSync(user.phone, file)).toEqual([]);
    expect(user.phone.state().sync.keptCopies).toEqual([]);
  });
});

describe('teams', () => {
  let team;

  beforeEach(async () => {
    team = await createTestTeam(server);
  });

  test('a record that moved to a team and changed there is copied privately', async () => {
    const { phone } = team.editor;
    const file = await saveAndExport(team.editor);
    await team.shareRecords(team.editor, [martini]);
    phone.commit(change(findByName(phone, 'Gin'), { price: '31' }));
    await restoreAndSync(phone, file);
    await team.owner.phone.sync();
    expect(getLiveRecords(team.owner.phone.store)).toMatchObject([
      { price: '31' },
      { name: 'Martini' },
    ]);
    expect(findByName(phone, 'Gin (backup 2027-01-08)')).toMatchObject({
      teamId: null,
      price: '28',
    });
  });

  test('a product that the team deleted returns privately, for private recipes', async () => {
    const { editor, owner } = team;
    const file = await saveAndExport(editor);
    await team.shareRecords(editor, [gin]);
    await owner.phone.sync();
    owner.phone.commit(remove(gin));
    await owner.phone.sync();
    await restoreAndSync(editor.phone, file);
    await owner.phone.sync();
    expect(getLiveNames(owner.phone.store)).toEqual([]);
    expect(getLiveRecords(editor.phone.store)).toMatchObject([
      { name: 'Gin', teamId: null },
      { lines: [{ pantryItemId: findByName(editor.phone, 'Gin').id }] },
    ]);
  });

  test('the copies kept on leaving a team are not duplicated', async () => {
    await team.shareRecords(team.editor, [gin, martini]);
    const file = exportFile(team.editor.phone.store);
    await team.removeMember(team.editor);
    expect(await restoreAndSync(team.editor.phone, file)).toEqual([]);
  });

  test('an editor’s backup holds only the team products in use, without prices', async () => {
    await team.shareRecords(team.owner, [gin, product('Rum')]);
    const file = await saveAndExport(team.editor, [martini]);
    expect(runTaskSync(readBackup(file)).records).toMatchObject([
      { name: 'Martini' },
      { name: 'Gin', price: null },
    ]);
  });

  test('a viewer gains no price from the owner’s backup', async () => {
    const rum = product('Rum');
    await team.shareRecords(team.owner, [gin, rum]);
    const file = exportFile(team.owner.phone.store);
    team.owner.phone.commit(remove(rum), change(gin, { abv: '47' }));
    await team.owner.phone.sync();
    await restoreAndSync(team.viewer.phone, file);
    const prices = getLiveRecords(team.viewer.phone.store).map(
      record => record.price,
    );
    expect(prices).toEqual([null, null, null]);
  });
});
