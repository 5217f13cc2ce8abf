import { type Numeric, settle } from '../bar/decimal';
import type { Format } from '../bar/format';
import { type Cost, currencyPlaces } from '../bar/money';
import { dotted, knownCost } from './wording';

interface NumberCell {
  value: number;
  /** In a spreadsheet's own notation, such as "0.0%". */
  pattern: string;
}

/** A string is always text, whatever it looks like. Null is an empty cell. */
export type Cell = string | NumberCell | null;

export interface Spreadsheet {
  /** Also names the file. */
  title: string;
  /** A tab's name is at most 31 plain characters, so it is never a user's text. */
  tabs: { name: string; rows: Cell[][] }[];
}

export const numberCell = (value: Numeric | null, pattern = 'General'): Cell =>
  value === null ? null : { value: settle(value).toNumber(), pattern };

export const percentCell = (pct: Numeric | null) =>
  numberCell(pct === null ? null : settle(pct).div(100), '0.0%');

export function moneyCell(
  amount: Numeric | null,
  currency: string,
  format: Format,
) {
  const digits = (0).toFixed(currencyPlaces(currency));
  return numberCell(amount, `"${format.currencySign(currency)}"#,##${digits}`);
}

/** A number can't carry a cost's marks, so set `costMarks` in the same row. */
export const costCell = (cost: Cost | null, format: Format) =>
  cost && knownCost(cost) && moneyCell(cost.amount, cost.currency, format);

export const costMarks = ({ incomplete, estimate }: Cost) =>
  dotted(incomplete && 'Incomplete cost', estimate && 'Estimated price');
