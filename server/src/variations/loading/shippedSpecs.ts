import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { CatalogEntry } from '../catalogEntry';
import { parseSpecFile } from './parseSpecFile';

/** Other collections are named after their files, and no file name has a slash. */
export const SHIPPED_COLLECTION = 'pourbook/shipped';

const SPECS_DIRECTORY = path.join(__dirname, '../specs');

export const readShippedSpecs = (): CatalogEntry[] =>
  readdirSync(SPECS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.csv'))
    .sort()
    .flatMap(fileName =>
      parseSpecFile(readFileSync(path.join(SPECS_DIRECTORY, fileName))),
    );
