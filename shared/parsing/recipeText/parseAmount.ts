import { decimal, toStored } from '../../bar/decimal';
import { identifyIngredient } from '../../ingredients/identify';
import type { LineUnit } from '../../records/enums';
import { parseMeasure } from './parseMeasure';
import {
  COUNT_NOUN,
  EXACT_UNIT,
  NUMBER_OR_RANGE,
  PART_UNIT,
  compilePattern,
} from './patterns';

export interface ParsedAmount {
  /** A decimal string. Null unless the text states exactly one quantity. */
  amount: string | null;
  unit: LineUnit | 'part';
  /** What the text says in place of an amount, such as "top" or "2-3 dashes". */
  amountText?: string;
  /** A number that may be a volume with its unit left out, as in "2 gin" or ".75 lime". */
  unitlessAmount?: string;
}

const MAX_ITEM_COUNT = 24;
const CL_PER_DL = 10;

const AMOUNT_AND_UNIT = compilePattern(
  `^(${NUMBER_OR_RANGE})[ -]?(${EXACT_UNIT})$`,
);
const FINAL_UNIT = compilePattern(`(?<![a-z])${EXACT_UNIT}$`);
const PART = compilePattern(`^${PART_UNIT}`);
const DECILITRE = /^(dl|decilit)/i;
const UNIT_SYNONYMS: [RegExp, string][] = [
  [/^c$/i, 'cup'],
  [/^ds$/i, 'dash'],
  [/^bsp/i, 'bsp'],
  [/^tb/i, 'tbsp'],
];

const ITEM_NAME = compilePattern(
  String.raw`\b(?:${COUNT_NOUN}|eggs?\b|(?:cherr(?:y|ies)|olives?)(?: \(|$))`,
);
const LIQUID_NAME =
  /\b(juice|syrup|simple|water|cream|milk|pur[eé]e|cordial|shrub|brine|liqueur|bitters)\b/i;

function toQuantityUnit(spelling: string) {
  const unit = spelling.replace(/^us |\(e?s\)|[.-]/gi, '');
  return UNIT_SYNONYMS.find(([pattern]) => pattern.test(unit))?.[1] ?? unit;
}

/** An amount for the user to supply, in the unit that `amountText` ends with. */
export function createOpenAmount(amountText: string): ParsedAmount {
  const spelling =
    FINAL_UNIT.exec(amountText.replace(/([a-z.]) each$/i, '$1'))?.[0] ?? '';
  const { unit } = parseMeasure({
    amount: null,
    unit: toQuantityUnit(spelling),
  });
  return {
    amount: null,
    unit: /pinch/i.test(amountText) ? 'g' : unit,
    amountText,
  };
}

/** Parses text that matches the `MEASURE` pattern. */
export function parseAmount(measureText: string): ParsedAmount {
  const [, number, spelling] = AMOUNT_AND_UNIT.exec(measureText) ?? [];
  if (!number || !spelling) {
    return createOpenAmount(measureText);
  }
  if (PART.test(spelling)) {
    const { amount } = parseMeasure({ amount: number, unit: 'ml' });
    return amount ? { amount, unit: 'part' } : createOpenAmount(measureText);
  }
  const isDecilitres = DECILITRE.test(spelling);
  const { amount, unit } = parseMeasure({
    amount: number,
    unit: isDecilitres ? 'cl' : toQuantityUnit(spelling),
  });
  if (!amount) {
    return createOpenAmount(measureText);
  }
  return isDecilitres
    ? { amount: toStored(decimal(amount).times(CL_PER_DL)), unit }
    : { amount, unit };
}

export const isCountable = (name: string) => ITEM_NAME.test(name);

function isLiquid(name: string) {
  const ingredient = identifyIngredient(name);
  return (
    LIQUID_NAME.test(name) ||
    (ingredient !== null &&
      (ingredient.abv > 0 || ['mixer', 'syrup'].includes(ingredient.category)))
  );
}

/** Parses a number that has no unit. It counts pieces unless `name` is a liquid. */
export function parseCount(number: string, name: string): ParsedAmount {
  const count = parseMeasure({ amount: number, unit: null, isCount: true });
  const exceedsItemCount = Number(count.amount) > MAX_ITEM_COUNT;
  if (isCountable(name) && !exceedsItemCount) {
    return count;
  }
  const { amount } = parseMeasure({ amount: number, unit: 'ml' });
  return {
    ...(isLiquid(name) || exceedsItemCount ? createOpenAmount(number) : count),
    ...(amount && { unitlessAmount: amount }),
  };
}
