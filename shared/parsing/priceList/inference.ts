import { getCell, getShare, isFilled, rankByScore } from './cells';
import { hasSizeUnits, hasTerm } from './columnEvidence';
import { findHeadingUnit } from './headings';
import { isFullyMapped } from './packaging';
import { detectDecimalSeparator, findAmbiguousMark } from './prices';
import { isCustomaryBritishProof, parseStrengthFigure } from './strengths';
import { getColumn, sampleEvenly } from './table';
import type { ColumnIndexes, ListUnit, Mapping, Row, Table } from './types';
import { convertSize, isStandardBottle, parseUnit } from './units';

/** The user is asked about a value that is not certain. */
export interface Inference<Value> {
  value: Value;
  isCertain: boolean;
}

const UNITLESS_SIZE = /^(?:\d{1,3} ?[x×/] ?){0,2}([\d.,]{1,12})$/i;
const COMMON_OUNCES =
  /^(8|12|16|32|64|16[.,]9|25[.,][34]\d?|33[.,]8\d?|59[.,]2)$/;
const MIN_TYPICAL_PROOF = 70;

export function inferSizeUnit(
  table: Table,
  columns: ColumnIndexes,
): Inference<ListUnit> {
  const heading = getColumn(table, columns.size)?.normalizedHeading ?? '';
  const headingUnit = findHeadingUnit(heading);
  if (headingUnit || columns.size === null) {
    return { value: headingUnit ?? 'ml', isCertain: true };
  }
  const findFigure = (row: Row) =>
    UNITLESS_SIZE.exec(String(getCell(row, columns.size)))?.[1] ?? '';
  const statesUnit = hasSizeUnits(getColumn(table, columns.unit))
    ? isFilled
    : parseUnit;
  const unitlessRows = table.rows
    .slice((table.headerRowIndex ?? -1) + 1)
    .filter(
      row => findFigure(row) && !statesUnit(String(getCell(row, columns.unit))),
    );
  const figures = sampleEvenly(unitlessRows).map(findFigure);
  if (figures.length === 0) {
    return { value: 'ml', isCertain: true };
  }
  const [unit = 'ml'] = rankByScore<ListUnit>(
    ['cl', 'ml', 'l', 'oz'],
    candidate =>
      getShare(figures, figure =>
        candidate === 'oz'
          ? COMMON_OUNCES.test(figure)
          : isStandardBottle(convertSize(figure, candidate)),
      ),
  );
  return { value: unit, isCertain: false };
}

function inferProofScale(
  heading: string,
  figures: number[],
): Inference<Mapping['strengthScale']> {
  if (/\b(?:uk|british|imperial|sikes)\b/.test(heading)) {
    return { value: 'britishProof', isCertain: true };
  }
  const mayBeBritish =
    !/\b(?:us|american)\b/.test(heading) &&
    getShare(figures, isCustomaryBritishProof) > 0.5;
  return { value: 'proof', isCertain: !mayBeBritish };
}

export function inferStrengthScale(
  table: Table,
  columns: ColumnIndexes,
): Inference<Mapping['strengthScale']> {
  const column = getColumn(table, columns.abv);
  if (!column) {
    return { value: 'abv', isCertain: true };
  }
  const statesAbv = /abv|%/.test(column.normalizedHeading);
  const texts = column.samples.map(String);
  const isProof =
    (hasTerm(column, 'proof') && !statesAbv) ||
    (texts.length > 0 && texts.every(text => /proof/i.test(text)));
  if (isProof) {
    return inferProofScale(
      column.normalizedHeading,
      texts.map(parseStrengthFigure),
    );
  }
  const figures = texts
    .filter(text => !/[%a-z]/i.test(text))
    .map(parseStrengthFigure)
    .filter(figure => figure > 0);
  if (figures.length === 0 || (statesAbv && isFullyMapped(columns))) {
    return { value: 'abv', isCertain: true };
  }
  if (figures.every(figure => figure < 1)) {
    // Alcohol-free ranges are 0.5% or 0.05%.
    const isAlcoholFree = figures.every(figure => [0.5, 0.05].includes(figure));
    return { value: isAlcoholFree ? 'abv' : 'fraction', isCertain: false };
  }
  const isLikelyProof =
    getShare(figures, figure => figure >= MIN_TYPICAL_PROOF) > 0.5;
  return {
    value: isLikelyProof ? 'proof' : 'abv',
    isCertain: !isLikelyProof && !hasTerm(column, 'proof'),
  };
}

export function inferDecimalSeparator(
  table: Table,
  columns: ColumnIndexes,
): Inference<Mapping['decimalSeparator']> {
  const getSamples = (columnIndex: number | null) =>
    getColumn(table, columnIndex)?.samples ?? [];
  const priceSamples = getSamples(columns.price);
  const provenSeparator = detectDecimalSeparator(priceSamples);
  if (provenSeparator) {
    return { value: provenSeparator, isCertain: true };
  }
  const ambiguousRow = table.rows.find(row =>
    findAmbiguousMark(getCell(row, columns.price)),
  );
  if (!ambiguousRow) {
    return { value: '.', isCertain: true };
  }
  // Among whole prices such as 950, the mark in 1.250 groups thousands.
  if (priceSamples.some(cell => /^\D*\d{3}\D*$/.test(String(cell)))) {
    const mark = findAmbiguousMark(getCell(ambiguousRow, columns.price));
    return { value: mark === '.' ? ',' : '.', isCertain: false };
  }
  const otherSamples = [columns.size, columns.abv].flatMap(getSamples);
  return {
    value: detectDecimalSeparator(otherSamples) ?? '.',
    isCertain: false,
  };
}
