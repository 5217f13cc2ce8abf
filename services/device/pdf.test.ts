import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { pdf } from './pdf';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-blob-util', () => {
  const { mkdtempSync, promises } = require('node:fs');
  return {
    fs: {
      dirs: {
        CacheDir: mkdtempSync(`${require('node:os').tmpdir()}/pourbook `),
      },
      mkdir: (path: string) => promises.mkdir(path, { recursive: true }),
      mv: promises.rename,
    },
  };
});

const cache = BlobUtil.fs.dirs.CacheDir;
const print = (html: string, fileName = 'Spec') =>
  pdf.print({ html, fileName, paper: 'A4' });
const read = ({ uri }: { uri: string }) => readFile(fileURLToPath(uri), 'utf8');

beforeAll(() => {
  let busy = false;
  jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
    if (busy) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    busy = true;
    const filePath = `${cache}/PDF_1234.pdf`;
    await writeFile(filePath, html);
    busy = false;
    return { filePath };
  });
});

afterAll(() => rm(cache, { recursive: true }));

test('the address leads to a file named after the drink', async () => {
  const file = await print('Gin', 'Corpse Reviver #2 50/50 100%');
  expect(file.name).toBe('Corpse Reviver #2 50 50 100%.pdf');
  expect(basename(fileURLToPath(file.uri))).toBe(file.name);
  expect(await read(file)).toBe('Gin');
});

test('two exports at once with one name each keep their own pages', async () => {
  const files = await Promise.all([print('One'), print('Two')]);
  expect(await Promise.all(files.map(read))).toEqual(['One', 'Two']);
});

test('a failed export is reported and does not block the next', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('Disk full'));
  await expect(print('One')).rejects.toThrow('Disk full');
  expect(await read(await print('Two'))).toBe('Two');
});
