import { code, data } from 'currency-codes';
import { fold } from '../records/names';

const COMMON = ['GBP', 'EUR', 'USD', 'CAD', 'AUD', 'NZD', 'JPY', 'CHF'];

/** Metals, funds and test codes, which ISO lists but no bar is paid in. */
const NOT_MONEY =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const currencyName = (currency: string) =>
  code(currency)?.currency ?? currency;

/** Codes that match by code, name or country: an exact code first, then `current` and the common ones. */
export function searchCurrencies(query: string, current: string): string[] {
  const words = fold(query).split(/\s+/);
  const found = data
    .filter(item => {
      const text = fold(
        [item.code, item.currency, ...item.countries].join(' '),
      );
      return (
        !NOT_MONEY.test(item.code) && words.every(word => text.includes(word))
      );
    })
    .map(item => item.code);
  const first = [query.trim().toUpperCase(), current, ...COMMON].filter(item =>
    found.includes(item),
  );
  return [...new Set([...first, ...found])];
}
