import { getShare } from './cells';
import {
  type Scorer,
  getMatchShare,
  getTextShare,
  hasTerm,
  isUnlabelled,
} from './columnEvidence';
import {
  findHeadingUnit,
  findStatedBasis,
  isExcludedFromPrice,
} from './headings';
import { isMoneyLike, isNumeric } from './prices';
import { parsePackCount, parseSizeCell } from './sizes';
import { parseStrengthFigure } from './strengths';
import type { TableColumn } from './types';
import { isStandardBottle } from './units';

const COMMON_PACK_COUNT = /^(1|3|4|6|8|12|20|24|48)$/;
const FULL_BOTTLE = /^(0[.,]7[05]?|7[05]0)$/;
const COMMON_ABV = /^(37[.,]5|38|40|43|45|46|47|4\d[.,][1-9])$/;
const COMMON_PROOF = /^(80|86|90|94|100)$/;
const MIN_PROOF_SAMPLE_COUNT = 5;
const MAX_PROOF = 200;

const getStandardSizeShare = (column: TableColumn) =>
  getTextShare(
    column,
    text =>
      /^[\d.,]+$/.test(text) &&
      (isStandardBottle(parseSizeCell(text, 'ml')) ||
        isStandardBottle(parseSizeCell(text, 'cl'))),
  );

const hasBottleSizes = (column: TableColumn) =>
  getStandardSizeShare(column) >= 0.8 &&
  getMatchShare(column, /^\d$|^[12]\d$/) < 0.5;

export const scoreSize: Scorer = column => {
  if (hasTerm(column, 'price', 'strength', 'nutrient', 'stock', 'serving')) {
    return 0;
  }
  const isSizeHeading =
    hasTerm(column, 'size', 'weight') ||
    (!!findHeadingUnit(column.normalizedHeading) &&
      !hasTerm(column, 'priceHint'));
  const headingScore =
    Number(isSizeHeading) - Number(hasTerm(column, 'pack')) / 2;
  const statedShare = getTextShare(
    column,
    text => text.length < 30 && parseSizeCell(text, null),
  );
  if (statedShare >= 0.4 && getMatchShare(column, /\d/) > 0) {
    return 2 + statedShare + 2 * headingScore;
  }
  const standardShare = getStandardSizeShare(column);
  if (isSizeHeading && !hasTerm(column, 'pack')) {
    // "Vol." also heads strengths.
    const isStrength =
      column.normalizedHeading === 'vol' && standardShare < 0.5;
    return isStrength ? 0 : 2 + standardShare;
  }
  const canBeSize = isUnlabelled(column) || hasTerm(column, 'bottle', 'pack');
  return canBeSize && hasBottleSizes(column) ? standardShare : 0;
};

/** "Qty" or "Amount" is the size beside a column of size units. */
export const scoreAmount: Scorer = column =>
  hasTerm(column, 'amount') &&
  !hasTerm(column, 'stock', 'price', 'pack', 'serving')
    ? getMatchShare(column, /^[\d.,]+$/) - 0.5
    : 0;

/** Without a column of units, an amount must look like a bottle's. */
export const scoreBottleAmount: Scorer = column =>
  Number(
    scoreAmount(column) > 0 &&
      hasBottleSizes(column) &&
      getMatchShare(column, FULL_BOTTLE) > 0,
  );

const hasCommonStrengths = (column: TableColumn) =>
  getMatchShare(column, COMMON_ABV) > 0.5 ||
  (column.samples.length >= MIN_PROOF_SAMPLE_COUNT &&
    getMatchShare(column, /^80$/) > 0.25 &&
    getMatchShare(column, COMMON_PROOF) > 0.4);

export const scoreStrength: Scorer = column => {
  const figureShare = getTextShare(
    column,
    text => parseStrengthFigure(text) <= MAX_PROOF,
  );
  if (hasTerm(column, 'price', 'tax')) {
    return 0;
  }
  if (
    hasTerm(column, 'strength', 'proof') ||
    /^(%|vol)$/.test(column.normalizedHeading)
  ) {
    const hasFigures = figureShare > 0 || column.samples.length === 0;
    return hasFigures
      ? 2 + figureShare - Number(hasTerm(column, 'proof')) / 2
      : 0;
  }
  const canBeStrength = isUnlabelled(column) || hasTerm(column, 'attribute');
  if (!canBeStrength || figureShare < 0.8) {
    return 0;
  }
  // A column of one or two repeated percentages is more likely a tax rate.
  const hasPercentages =
    getMatchShare(column, /%/) >= 0.8 &&
    (new Set(column.samples).size > 2 || getMatchShare(column, /^[34]\d/) > 0);
  const hasCommonValues =
    (!column.heading || column.samples.length > 1) &&
    hasCommonStrengths(column);
  return Number(hasPercentages || hasCommonValues);
};

const hasCaseSizes = (column: TableColumn) =>
  getMatchShare(column, COMMON_PACK_COUNT) >= 0.9 &&
  getMatchShare(column, /^(6|12|24)$/) > 0.5;

export const scorePackCount: Scorer = column => {
  if (hasTerm(column, 'price', 'priceHint', 'stock', 'barcode', 'notPrice')) {
    return 0;
  }
  const commonShare = getMatchShare(column, COMMON_PACK_COUNT);
  if (hasTerm(column, 'pack', 'packCount')) {
    const isCount =
      column.normalizedHeading !== 'cases' &&
      getTextShare(column, parsePackCount) > 0 &&
      getMatchShare(column, /[$£€]|^\d+[.,](?!0+$)\d+$|\d ?cases/i) === 0;
    return isCount ? 1 + commonShare : 0;
  }
  return Number(!column.heading && hasCaseSizes(column));
};

/** "Qty" or "Units" is the pack count only beside a case price. */
export const scoreImpliedPackCount: Scorer = column =>
  Number(
    hasTerm(column, 'quantity', 'unit', 'bottle') &&
      !hasTerm(column, 'stock') &&
      hasCaseSizes(column),
  );

/** How far a price heading suggests what the bar pays today. */
export const scorePriceKind = (column: TableColumn) =>
  Number(hasTerm(column, 'purchasePrice')) +
  Number(hasTerm(column, 'newPrice')) -
  2 * Number(hasTerm(column, 'salePrice')) -
  3 * Number(hasTerm(column, 'oldPrice'));

export const scorePrice: Scorer = column => {
  if (isExcludedFromPrice(column.normalizedHeading)) {
    return 0;
  }
  const numericShare = getShare(column.samples, isNumeric);
  if (numericShare === 0) {
    // An empty price column outranks unlabelled figures that do not look like money.
    return hasTerm(column, 'price') && column.samples.length === 0 ? 2.5 : 0;
  }
  const moneyShare = getShare(column.samples, isMoneyLike);
  const basis = findStatedBasis(column.normalizedHeading);
  const isHinted =
    (hasTerm(column, 'priceHint') || (basis !== null && moneyShare > 0)) &&
    !hasTerm(column, 'size', 'weight', 'strength', 'stock', 'quantity') &&
    (!hasTerm(column, 'tax') || hasTerm(column, 'purchasePrice', 'salePrice'));
  if (hasTerm(column, 'price') || isHinted) {
    const basisScore = { bottle: 0.4, each: 0.4, pack: 0, none: 0.2 };
    return (
      10 +
      scorePriceKind(column) +
      basisScore[basis ?? 'none'] +
      Number(hasTerm(column, 'price')) / 4
    );
  }
  const isPossible =
    isUnlabelled(column) &&
    numericShare >= 0.5 &&
    getMatchShare(column, /\d{7}/) === 0;
  const centsShare = getMatchShare(column, /[$£€]|[.,]\d\d$/);
  return isPossible ? 1 + moneyShare + centsShare + column.index / 1000 : 0;
};
