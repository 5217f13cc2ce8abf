import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DataSource } from 'typeorm';
import { migrate } from '../../database/migrate';
import { migrations } from '../../database/migrations';
import { PublishedSpecRow } from '../entities/published-spec.entity';
import { SpecCollection } from '../entities/spec-collection.entity';
import { parseSpecFile } from './parseSpecFile';
import { saveCollection } from './saveCollection';

const USAGE =
  'Usage: npm run specs --workspace server -- load|replace|remove <file.csv>';

async function replaceFile(dataSource: DataSource, filePath: string) {
  const name = path.basename(filePath);
  const entries = parseSpecFile(await readFile(filePath));
  await saveCollection(dataSource, name, entries);
  return `Loaded ${name}. Spec count: ${entries.length}`;
}

async function loadFile(dataSource: DataSource, filePath: string) {
  const name = path.basename(filePath);
  if (await dataSource.manager.existsBy(SpecCollection, { name })) {
    throw new Error(
      `A file named ${name} is already loaded. Use "replace" to overwrite its specs, or rename this file`,
    );
  }
  return replaceFile(dataSource, filePath);
}

async function removeFile(dataSource: DataSource, filePath: string) {
  const name = path.basename(filePath);
  const { affected } = await dataSource.manager.delete(SpecCollection, {
    name,
  });
  if (!affected) {
    throw new Error(`No file named ${name} is loaded`);
  }
  return `Removed the specs of ${name}`;
}

const SUBCOMMANDS = new Map([
  ['load', loadFile],
  ['replace', replaceFile],
  ['remove', removeFile],
]);

/** Returns the message to print. Throws without changing the database if the input is invalid. */
export async function runSpecsCommand(
  args: string[],
  env: Record<string, string | undefined>,
): Promise<string> {
  const [subcommandName = '', filePath, ...extraArgs] = args;
  const subcommand = SUBCOMMANDS.get(subcommandName);
  if (!subcommand || !filePath || extraArgs.length > 0) {
    throw new Error(USAGE);
  }
  if (!env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is missing. Use the same value as the server',
    );
  }
  const dataSource = await new DataSource({
    type: 'postgres',
    url: env.DATABASE_URL,
    connectTimeoutMS: 10_000,
    installExtensions: false,
    entities: [SpecCollection, PublishedSpecRow],
    migrations,
  }).initialize();
  try {
    await migrate(dataSource);
    // npm runs a workspace script in the workspace; INIT_CWD is the caller's directory.
    return await subcommand(
      dataSource,
      path.resolve(env.INIT_CWD ?? '', filePath),
    );
  } finally {
    await dataSource.destroy();
  }
}
