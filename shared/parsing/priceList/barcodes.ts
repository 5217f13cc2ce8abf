import { LIMITS } from '../../records/limits';
import type { Cell } from './types';

/** Excel saves a long number as 5.01E+12, which loses its digits. */
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

export function parseBarcode(cell: Cell): string | null {
  const text = String(cell);
  if (text.length > LIMITS.barcode || SCIENTIFIC_NOTATION.test(text)) {
    return null;
  }
  const barcode = /^[\d ]+(\.0+)?$/.test(text)
    ? text.replace(/ |\.0+$/g, '')
    : text;
  return /[1-9]/.test(barcode) ? barcode : null;
}

/** Whether `cell` is a UPC-A or EAN-13 with a valid check digit. */
export function isRetailBarcode(cell: Cell): boolean {
  const text = String(cell);
  if (!/^\d{12,13}$/.test(text)) {
    return false;
  }
  const checksum = [...text]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
      0,
    );
  return checksum % 10 === 0;
}
