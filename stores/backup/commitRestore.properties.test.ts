import fc from 'fast-check';
import { sampleBar } from '../../dev/samples/sampleBar';
import { deleteIngredient } from '../../shared/bar/changes';
import { mergeProducts } from '../../shared/bar/mergeProducts';
import {
  findRecord,
  getDependencyIds,
} from '../../shared/records/dependencies';
import { freshIdentity } from '../../shared/records/drafts';
import { add, change, remove } from '../../shared/records/edits';
import {
  createLocalStore,
  exportFile,
  getLiveRecords,
  restoreFile,
} from '../../test/support/backups';
import { undoRestore } from './commitRestore';

const OPERATIONS = {
  rename: record => [change(record, { name: `${record.name} II` })],
  duplicate: record => [add({ ...record, ...freshIdentity() })],
  delete: (record, library) =>
    ['product', 'prep'].includes(record.entity)
      ? deleteIngredient(record, library)
      : [remove(record)],
  removeLine: record =>
    record.lines ? [change(record, { lines: record.lines.slice(1) })] : [],
  reprice: record =>
    record.entity === 'product' ? [change(record, { price: '99' })] : [],
  merge(record, library) {
    const other = [...library.product.values()].find(
      ({ id, deleted, sizeUnit }) =>
        id !== record.id && !deleted && sizeUnit === record.sizeUnit,
    );
    return other ? mergeProducts([record, other], {}, library) : [];
  },
};

const operations = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(200)),
  { maxLength: 25, size: 'max' },
);

function applyOperations(store, steps) {
  for (const [name, index] of steps) {
    const records = getLiveRecords(store);
    const { commit, library } = store.getState();
    commit(OPERATIONS[name](records[index % records.length], library));
  }
}

/** Calls `check` with a backup, and a library that has been edited since it held that backup. */
function checkProperty(check) {
  fc.assert(
    fc.property(
      operations,
      operations,
      fc.boolean(),
      (earlierSteps, laterSteps, isOtherPhone) => {
        const source = createLocalStore(sampleBar());
        applyOperations(source, earlierSteps);
        const file = exportFile(source);
        const savedSummaries = summarizeRecords(source);
        const store = isOtherPhone ? createLocalStore() : source;
        restoreFile(store, file);
        applyOperations(store, laterSteps);
        check({ store, file, savedSummaries });
      },
    ),
    { numRuns: 30 },
  );
}

const summarizeRecords = store =>
  getLiveRecords(store).map(({ entity, name, price, lines, entries }) =>
    JSON.stringify([
      entity,
      name.replace(' (backup 2027-01-08)', ''),
      price,
      lines?.map(({ amount, unit }) => amount + unit),
      entries?.map(entry => entry.price),
    ]),
  );

test('every version in the backup and on the phone survives a restore', () => {
  checkProperty(({ store, file, savedSummaries }) => {
    const expected = [...savedSummaries, ...summarizeRecords(store)];
    restoreFile(store, file);
    expect(summarizeRecords(store)).toEqual(expect.arrayContaining(expected));
  });
});

test('a second restore writes nothing', () => {
  checkProperty(({ store, file }) => {
    restoreFile(store, file);
    expect(restoreFile(store, file).savedEdits).toEqual([]);
  });
});

test('a restore leaves no dangling ingredient reference', () => {
  checkProperty(({ store, file }) => {
    restoreFile(store, file);
    const danglingIds = getLiveRecords(store)
      .filter(record => record.lines)
      .flatMap(getDependencyIds)
      .filter(id => !findRecord(store.getState().library, id));
    expect(danglingIds).toEqual([]);
  });
});

test('undo returns the library to its previous content', () => {
  checkProperty(({ store, file }) => {
    const getContent = () =>
      getLiveRecords(store).map(
        ({ stamp, stamps, removed, ...content }) => content,
      );
    const expected = getContent();
    undoRestore(store, restoreFile(store, file));
    expect(getContent()).toEqual(expected);
  });
});
