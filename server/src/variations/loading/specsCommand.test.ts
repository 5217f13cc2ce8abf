import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Not } from 'typeorm';
import { startTestServer } from '../../../../test/support/testServer';
import { PublishedSpecRow } from '../entities/published-spec.entity';
import { SpecCollection } from '../entities/spec-collection.entity';
import { SpecCatalogService } from '../spec-catalog.service';
import { readShippedSpecs, SHIPPED_COLLECTION } from './shippedSpecs';
import { runSpecsCommand } from './specsCommand';

const YUZU_SOUR = 'Yuzu Sour,Gin: 50 ml,https://example.com/sour';
const YUZU_FIZZ = 'Yuzu Fizz,Gin: 40 ml,https://example.com/fizz';

let server;
let directory;
beforeAll(async () => {
  server = await startTestServer();
  directory = mkdtempSync(path.join(tmpdir(), 'pourbook-specs-'));
});
afterEach(() =>
  server.dataSource.manager.delete(SpecCollection, {
    name: Not(SHIPPED_COLLECTION),
  }),
);
afterAll(async () => {
  rmSync(directory, { recursive: true });
  await server.close();
});

function runCommand(subcommand, ...rows) {
  writeFileSync(
    path.join(directory, 'house.csv'),
    ['title,ingredients,source_url', ...rows].join('\n'),
  );
  return runSpecsCommand([subcommand, 'house.csv'], {
    DATABASE_URL: server.databaseUrl,
    INIT_CWD: directory,
  });
}

async function searchTitles(query) {
  const { body } = await server.request('GET', `/variations?search=${query}`);
  return body.map(spec => spec.title);
}

const runStartupLoad = () =>
  new SpecCatalogService(server.dataSource).onModuleInit();

test('a running server returns newly loaded specs', async () => {
  expect(await searchTitles('yuzu')).toEqual([]);
  await runCommand('load', YUZU_SOUR);
  expect(await searchTitles('yuzu')).toEqual(['Yuzu Sour']);
});

test('load does not overwrite a file of the same name', async () => {
  await runCommand('load', YUZU_SOUR);
  await expect(runCommand('load', YUZU_FIZZ)).rejects.toThrow('already loaded');
});

test('replace overwrites the specs of a file', async () => {
  await runCommand('load', YUZU_SOUR);
  await runCommand('replace', YUZU_FIZZ);
  expect(await searchTitles('yuzu')).toEqual(['Yuzu Fizz']);
});

test('remove deletes the specs of a file', async () => {
  await runCommand('load', YUZU_SOUR);
  await runCommand('remove');
  expect(await searchTitles('yuzu')).toEqual([]);
});

test('one invalid row changes nothing', async () => {
  await runCommand('load', YUZU_SOUR);
  await expect(runCommand('replace', YUZU_FIZZ, 'Yuzu Flip,,')).rejects.toThrow(
    'Line 3',
  );
  expect(await searchTitles('yuzu')).toEqual(['Yuzu Sour']);
});

test('a loaded spec overrides the shipped one with its title and address', async () => {
  await runCommand(
    'load',
    'Vesper,Gin: 90 ml,https://iba-world.com/iba-cocktail/vesper/',
  );
  const { body } = await server.request('GET', '/variations?search=vesper');
  expect(body).toMatchObject([{ lines: [{ amount: 90 }] }]);
});

test('startup rewrites no row when the shipped specs are unchanged', async () => {
  await runCommand('load', YUZU_SOUR);
  const getRowVersions = () =>
    server.dataSource.query(
      'SELECT id, xmin::text FROM published_specs ORDER BY id',
    );
  const rowVersions = await getRowVersions();
  await runStartupLoad();
  expect(await getRowVersions()).toEqual(rowVersions);
});

test('concurrent startups store the shipped specs once', async () => {
  const db = server.dataSource.manager;
  await db.delete(SpecCollection, { name: SHIPPED_COLLECTION });
  await Promise.all([runStartupLoad(), runStartupLoad()]);
  expect(await db.count(PublishedSpecRow)).toBe(readShippedSpecs().length);
});
