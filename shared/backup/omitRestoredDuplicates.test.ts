import {
  createLocalStore,
  exportFile,
  getLiveRecords,
  restoreFile,
} from '../../test/support/backups';
import { line, product, recipe } from '../../test/support/barRecords';
import { change } from '../records/edits';
import { omitRestoredDuplicates } from './omitRestoredDuplicates';

const gin = product('Gin');
const accountStore = createLocalStore([gin, recipe([line(60, gin)])]);

let localStore;

beforeEach(() => {
  localStore = createLocalStore();
  restoreFile(localStore, exportFile(accountStore));
});

const getRecordsToMove = () =>
  omitRestoredDuplicates(
    getLiveRecords(localStore),
    localStore.getState().clock.device,
    accountStore.getState().library,
  );

test('an unedited restore of the account’s own backup moves nothing', () => {
  expect(getRecordsToMove()).toEqual([]);
});

test('an edited recipe moves, and uses the account’s product', () => {
  const [, restoredRecipe] = getLiveRecords(localStore);
  localStore.getState().commit([change(restoredRecipe, { glass: 'Coupe' })]);
  expect(getRecordsToMove()).toMatchObject([
    { glass: 'Coupe', lines: [{ pantryItemId: gin.id }] },
  ]);
});
