import { add, change } from '../shared/records/edits';
import { product } from '../test/support/barRecords';
import { memoryStorage } from '../test/support/memoryStorage';
import { syncPhone } from '../test/support/syncPhone';
import { startTestServer } from '../test/support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function copyStore(source) {
  const copy = memoryStorage().open('account');
  source.keys().forEach(key => copy.set(key, source.get(key)));
  return copy;
}

const getProduct = (phone, id) => phone.state().library.product.get(id);

async function renameAndSync(phone, id, name) {
  phone.commit(change(getProduct(phone, id), { name }));
  await phone.sync();
}

test('an edit on a phone restored from a system backup is not discarded as a replay', async () => {
  const { token } = await server.register();
  const gin = product('Gin');
  const originalPhone = syncPhone(server.url, token);
  originalPhone.commit(add(gin));
  await originalPhone.sync();
  const systemBackup = copyStore(originalPhone.disk);
  await renameAndSync(originalPhone, gin.id, 'Dry gin');

  const restoredPhone = syncPhone(server.url, token, systemBackup);
  await restoredPhone.sync();
  await renameAndSync(restoredPhone, gin.id, 'Navy gin');

  expect(getProduct(restoredPhone, gin.id).name).toBe('Navy gin');
});
