import { isRetailBarcode } from './barcodes';
import { parseCategory, parseSectionCategory } from './categories';
import { getShare } from './cells';
import {
  type Scorer,
  getMatchShare,
  getTextShare,
  hasTerm,
} from './columnEvidence';
import { findStatedBasis, normalizeHeading } from './headings';
import { findCellCurrency, isNumeric } from './prices';
import type { TableColumn } from './types';
import { parseUnit } from './units';

const MIN_PROSE_LENGTH = 70;

const isWords = (text: string) =>
  /[^\s!-@]{2}/.test(text) &&
  (text.includes(' ') || !/\d/.test(text)) &&
  !/^[\d .,x/]+[a-z]{0,3}$/i.test(text) &&
  !/^https?:/.test(text) &&
  !isNumeric(text);

/** "Depot name" names something other than the product, unlike "Name" and "Full name". */
const namesOtherSubject = (column: TableColumn) =>
  column.normalizedHeading.endsWith(' name') &&
  !hasTerm(column, 'item', 'description', 'drink', 'nameQualifier');

function scoreNameHeading(column: TableColumn): number {
  if (hasTerm(column, 'category', 'identifier')) {
    return 0;
  }
  // "Supplier's product name" and "Description and size" can be names, but "Supplier name" cannot.
  if (hasTerm(column, 'company', 'size', 'weight', 'price')) {
    return hasTerm(column, 'item', 'description') ? 1 : 0;
  }
  if (hasTerm(column, 'brand')) {
    return 2;
  }
  if (namesOtherSubject(column)) {
    return 1;
  }
  if (hasTerm(column, 'name', 'item')) {
    return hasTerm(column, 'name') ? 4 : 3.5;
  }
  return hasTerm(column, 'description', 'drink') ? 3 : 0.5;
}

export const scoreName: Scorer = column => {
  const headingScore = scoreNameHeading(column);
  if (headingScore === 0 || getTextShare(column, isWords) < 0.5) {
    return hasTerm(column, 'name') && headingScore > 1 ? 2.6 : 0;
  }
  const distinctShare = new Set(column.samples).size / column.samples.length;
  const proseShare = getTextShare(
    column,
    text => text.length > MIN_PROSE_LENGTH,
  );
  return (
    headingScore +
    2 * column.filledShare * distinctShare * (1 - 0.9 * proseShare)
  );
};

export const scoreCategory: Scorer = column => {
  const isLabelled = hasTerm(column, 'category');
  if (!isLabelled && column.heading) {
    return 0;
  }
  const knownShare = getTextShare(column, parseCategory);
  if (!isLabelled) {
    return knownShare - 0.7;
  }
  // A category's name outweighs an ingredient's: a shop's product type "simple" is not a syrup.
  const namedShare = getTextShare(column, parseSectionCategory);
  return knownShare + namedShare + getTextShare(column, isWords) / 10;
};

export const scoreBarcode: Scorer = column => {
  if (hasTerm(column, 'pack')) {
    return 0;
  }
  const validShare = getShare(column.samples, isRetailBarcode);
  // In North America "UPC" can also mean units per case.
  return hasTerm(column, 'barcode') && getMatchShare(column, /^\d\d?$/) < 0.5
    ? 1 + validShare
    : validShare - 0.8;
};

export const scoreUnit: Scorer = column =>
  hasTerm(column, 'unit')
    ? getTextShare(
        column,
        text => parseUnit(text) ?? findStatedBasis(normalizeHeading(text)),
      ) - 0.4
    : 0;

export const scoreBrand: Scorer = column =>
  hasTerm(column, 'brand') && !hasTerm(column, 'identifier', 'company')
    ? getTextShare(column, isWords) - 0.5
    : 0;

export const scoreCurrency: Scorer = column =>
  hasTerm(column, 'currency') ? getTextShare(column, findCellCurrency) : 0;
