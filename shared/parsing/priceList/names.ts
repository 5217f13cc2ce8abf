import { fold } from '../../records/names';
import { getCell, isFilled } from './cells';
import { hasTerm } from './columnEvidence';
import { getColumn } from './table';
import type { ColumnIndexes, Row, Table } from './types';

export function includesBrand(name: string, brand: string): boolean {
  const [firstWord = ''] = fold(brand).replace(/^the /, '').split(/[ ']/);
  return fold(name).includes(firstWord);
}

/** The index of the `kind` column, if it differs between rows that have one name. */
export function findDistinguishingColumn(
  table: Table,
  nameIndex: number | null,
  kind: 'producer' | 'variant',
) {
  const index = table.columns.find(
    column => hasTerm(column, kind) && !hasTerm(column, 'identifier'),
  )?.index;
  if (index === undefined) {
    return null;
  }
  const pairs = table.sampleRows
    .map(row => [getCell(row, nameIndex), getCell(row, index)])
    .filter(pair => pair.every(isFilled));
  const nameCount = new Set(pairs.map(([name]) => name)).size;
  const pairCount = new Set(pairs.map(pair => pair.join('\t'))).size;
  return pairCount > nameCount ? index : null;
}

/** The index of "Description 2", where the name is "Description 1", or else of a variant column. */
function findContinuationIndex(table: Table, nameIndex: number | null) {
  const heading = getColumn(table, nameIndex)?.normalizedHeading ?? '';
  const expectedHeading = `${heading.replace(/ 1$/, '')} 2`;
  const column = table.columns.find(
    ({ normalizedHeading }) => normalizedHeading === expectedHeading,
  );
  return column?.index ?? findDistinguishingColumn(table, nameIndex, 'variant');
}

/** Returns a function that joins a row's brand, name and continuation cells. */
export function createNameReader(table: Table, columns: ColumnIndexes) {
  const continuationIndex = findContinuationIndex(table, columns.name);
  return (row: Row): string => {
    const continuation = getCell(row, continuationIndex);
    const name = `${getCell(row, columns.name)} ${continuation}`.trim();
    const brand = String(getCell(row, columns.brand));
    return !brand || includesBrand(name, brand)
      ? name
      : `${brand} ${name}`.trim();
  };
}
