import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { DataSource } from 'typeorm';
import { withCommandDatabase } from '../../database/withCommandDatabase';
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
  // npm runs a workspace script in the workspace; INIT_CWD is the caller's directory.
  const absolutePath = path.resolve(env.INIT_CWD ?? '', filePath);
  return withCommandDatabase(
    env,
    [SpecCollection, PublishedSpecRow],
    dataSource => subcommand(dataSource, absolutePath),
  );
}
