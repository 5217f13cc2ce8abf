import { toStored } from '../../bar/decimal';
import * as field from '../../records/fields';
import { type StoredQuantity, parseQuantity } from '../quantities';
import type { LineRecord, SourceNumber } from './sourceSchemas';
import type { PackLine } from './types';

type Measure = Omit<PackLine, 'abv' | 'allergens' | 'isOptional'>;

const MAX_AMOUNT_TEXT_LENGTH = 60;
/** Outside these bounds, a part count times a usual part may not be a storable amount. */
const MIN_PART_COUNT = 0.001;
const MAX_PART_COUNT = 1000;
const ALPHABETIC_UNIT = /^[a-z][a-z. ]*$/i;
const WHOLE_ITEM_UNIT = /^whole$/i;
const PART_UNIT = /^parts?$/i;
const TOP_UP_UNIT = /^(to )?top([ -]?up)?$/i;
const PORTION_UNIT =
  /^(bean|capsule|chunk|cube|leaf|peel|scoop|slice|sprig|stalk|stick|twist|wedge|wheel|yolk)s?$/;

/** Returns a stored decimal of zero or more, or null for any other value. */
export function toDecimalText(value: SourceNumber): string | null {
  const text = typeof value === 'number' ? toStored(value) : value;
  return text && field.decimal.safeParse(text).success ? text : null;
}

/** Returns null unless `amount` is positive and `units` has a fixed size. */
export function convertQuantity(
  amount: SourceNumber,
  units: string,
): StoredQuantity | null {
  const amountText = toDecimalText(amount);
  if (!amountText || !ALPHABETIC_UNIT.test(units)) {
    return null;
  }
  const unit = units.replace(WHOLE_ITEM_UNIT, 'piece');
  const quantity = parseQuantity(`${amountText} ${unit}`, '.', 'ml');
  return quantity.ok &&
    field.positiveDecimal.safeParse(quantity.value.amount).success
    ? quantity.value
    : null;
}

const isRange = ({ amount, amount_max: maxAmount }: LineRecord) =>
  !!maxAmount && Number(maxAmount) !== Number(amount);

function formatSourceAmount(line: LineRecord): string {
  const amount = isRange(line)
    ? `${line.amount ?? 0}–${line.amount_max}`
    : line.amount || '';
  if (!amount && convertQuantity(1, line.units)) {
    return '';
  }
  const isPlainTopUp = TOP_UP_UNIT.test(line.units) && Number(amount) <= 1;
  return isPlainTopUp
    ? 'top up'
    : `${amount} ${line.units}`.trim().slice(0, MAX_AMOUNT_TEXT_LENGTH);
}

/** Rewrites "2 slices" of "Orange" as 2 pieces of "Orange slice", which is not 2 oranges. */
function movePortionToName(line: LineRecord): LineRecord {
  const unit = line.units.toLowerCase().replace('leaves', 'leaf');
  const [, portion] = PORTION_UNIT.exec(unit) ?? [];
  if (!portion) {
    return line;
  }
  const isInName = line.name
    .toLowerCase()
    .replace('leaves', 'leaf')
    .includes(portion);
  const name = isInName ? line.name : `${line.name} ${portion}`;
  return { ...line, name, units: 'piece' };
}

/** The amount is null unless the line states exactly one quantity. */
export function convertMeasure(sourceLine: LineRecord): Measure {
  const line = movePortionToName(sourceLine);
  const { name, amount, units } = line;
  const exactAmount = isRange(line) ? null : toDecimalText(amount);
  const quantity = convertQuantity(exactAmount, units);
  if (quantity) {
    return { name, ...quantity };
  }
  const isInParts =
    PART_UNIT.test(units) &&
    Number(exactAmount) >= MIN_PART_COUNT &&
    Number(exactAmount) <= MAX_PART_COUNT;
  return {
    name,
    amount: null,
    unit: convertQuantity(1, units)?.unit ?? 'ml',
    amountText: formatSourceAmount(sourceLine),
    ...(isInParts && exactAmount && { partCount: exactAmount }),
    ...(TOP_UP_UNIT.test(units) && { atService: true }),
  };
}
