import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { largeLibrary } from '../../dev/samples/largeLibrary';
import { ImportError } from '../parsing/importFiles';
import { IMPORT_LIMITS } from '../parsing/importLimits';
import { runTaskSync } from '../parsing/task';
import { makeStamp } from '../sync/clock';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

/** Users hold files like this one. Never regenerate it. */
const VERSION_1_FILE = readFileSync(
  require.resolve('../../test/fixtures/backup-v1.zip'),
);

const readFile = bytes => runTaskSync(readBackup(bytes));

function replaceText(path, searchText, replacement) {
  const entries = unzipSync(VERSION_1_FILE);
  const text = strFromU8(entries[path]).replace(searchText, replacement);
  return zipSync({ ...entries, [path]: strToU8(text) });
}

test('reads a version 1 file', () => {
  expect(readFile(VERSION_1_FILE)).toMatchObject({
    createdOn: '2027-01-08',
    accountId: null,
    settings: { unit: 'ml', currency: 'GBP' },
    records: [
      {
        name: 'Cachaça',
        price: '28',
        barcode: '0012345678905',
        previousPrice: { price: '26' },
      },
      {
        name: 'Syrup',
        lines: [{ freeText: 'Sugar', amount: '600', unit: 'g' }],
      },
      {
        name: 'Caipirinha',
        lines: [
          { pantryItemId: 'cachaca', amount: '2', unit: 'oz' },
          { prepId: 'syrup', amount: '22.5' },
        ],
      },
      { name: 'Summer', entries: [{ id: 'caipirinha', price: '11.5' }] },
      { name: 'Party', stock: [{ id: 'cachaca', have: '2' }] },
    ],
  });
});

test('reads a backup that was unzipped and zipped again inside a directory', () => {
  const file = zipSync({ 'Pourbook backup': unzipSync(VERSION_1_FILE) });
  expect(readFile(file)).toEqual(readFile(VERSION_1_FILE));
});

test.each([
  ['a CSV', strToU8('Name,Price\nGin,28'), /isn’t a Pourbook backup/],
  [
    'another ZIP',
    zipSync({ 'a.txt': strToU8('a') }),
    /isn’t a Pourbook backup/,
  ],
  [
    'a newer version',
    replaceText('pourbook-backup.json', '"version":1', '"version":2'),
    /newer version/,
  ],
  ['a truncated file', VERSION_1_FILE.subarray(0, 500), /damaged/],
  [
    'an altered digit',
    replaceText('records/1.json', '22.5', '32.5'),
    /damaged/,
  ],
])('refuses %s', (_name, file, expectedMessage) => {
  expect(() => readFile(file)).toThrow(expectedMessage);
});

test('a corrupted byte never yields different content', () => {
  const expected = readFile(VERSION_1_FILE);
  function readOrNull(file) {
    try {
      return readFile(file);
    } catch (error) {
      if (error instanceof ImportError) {
        return null;
      }
      throw error;
    }
  }
  fc.assert(
    fc.property(
      fc.nat(VERSION_1_FILE.length - 1),
      fc.nat(255),
      (index, byte) => {
        const file = Uint8Array.from(VERSION_1_FILE);
        file[index] = byte;
        expect([null, expected]).toContainEqual(readOrNull(file));
      },
    ),
    { numRuns: 500 },
  );
});

test('10,000 recipes round-trip in a quarter of the file size limit', () => {
  const stamp = makeStamp(1, 0, 'phone');
  const records = largeLibrary({ recipes: 10_000, products: 2000 }).map(
    record => ({ ...record, stamp }),
  );
  const file = runTaskSync(
    writeBackup({ ...readFile(VERSION_1_FILE), records }),
  );
  expect(file.length).toBeLessThan(IMPORT_LIMITS.fileBytes / 4);
  expect(readFile(file).records).toHaveLength(records.length);
});
