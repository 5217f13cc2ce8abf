/** What one record may hold. Forms, the phone's store and the server all enforce these. */
export const LIMITS = {
  name: 200,
  method: 10_000,
  tag: 40,
  tags: 30,
  url: 2_000,
  sources: 20,
  barcode: 64,
  distinctFrom: 2_000,
  lines: 100,
  listEntries: 5_000,
  eventDrinks: 200,
  expenses: 200,
  eventStock: 2_000,
  dilutionPct: 60,
  /** Serves, guests, pack counts and days. */
  count: 1_000_000,
  wholeDigits: 12,
  decimalPlaces: 9,
} as const;
