import { strToU8, zipSync } from 'fflate';
import { assertFileSize, decodeUtf8, readZip } from './importFiles';
import { IMPORT_LIMITS } from './importLimits';

const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

const createZip = () =>
  Buffer.from(
    zipSync(
      { 'a.json': strToU8('{}'), 'b.png': strToU8('image') },
      { level: 0 },
    ),
  );

test('decodeUtf8 strips the byte order mark', () => {
  expect(decodeUtf8(strToU8('\ufeffCuraçao'))).toBe('Curaçao');
});

test.each([
  ['latin1', 'Curaçao'],
  ['utf16le', '\ufeffGin'],
  ['utf16le', 'Gin'],
])('decodeUtf8 rejects %s %j with the cause and the fix', (encoding, text) => {
  expect(() => decodeUtf8(Buffer.from(text, encoding))).toThrow(
    /not UTF-8.*Save it again as UTF-8/,
  );
});

test('assertFileSize rejects only sizes over the limit', () => {
  expect(() => assertFileSize(IMPORT_LIMITS.fileBytes)).not.toThrow();
  expect(() => assertFileSize(IMPORT_LIMITS.fileBytes + 1)).toThrow(
    /over 20 MB/,
  );
});

test('readZip extracts only the selected entries', () => {
  const entries = readZip(createZip(), path => path.endsWith('.json'));
  expect(Object.keys(entries)).toEqual(['a.json']);
});

test('readZip rejects an archive over the unzipped limit', () => {
  const zip = createZip();
  zip.writeUInt32LE(
    IMPORT_LIMITS.unzippedBytes + 1,
    zip.indexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  );
  expect(() => readZip(zip, () => true)).toThrow(/over 200 MB/);
});

test('readZip rejects a truncated archive', () => {
  expect(() => readZip(createZip().subarray(0, 40), () => true)).toThrow(
    /damaged/,
  );
});
