import { fold } from '../records/names';
import type { BarEvent, Library } from '../records/types';
import { type Decimal, ZERO } from './decimal';
import { survivorOf } from './ingredients';
import { recount } from './recount';

type Stocked = Pick<BarEvent, 'stock'>;
type StockRow = BarEvent['stock'][number];

export interface Stock {
  /** Bottles or packs, which may be part used. */
  readonly have: Decimal;
  readonly ticked: boolean;
}

export const NO_STOCK: Stock = { have: ZERO, ticked: false };

/** The largest prime below 2⁴⁵, which keeps each step of the hash a safe integer. */
const HASH_PRIME = 2 ** 45 - 55;

/** Free text has no id, so every phone derives the same one from its name. */
export function textItemId(name: string): string {
  const spelling = encodeURIComponent(fold(name).trim().replace(/\s+/g, ' '));
  const hash = Array.from(spelling).reduce(
    (total, letter) => (total * 131 + letter.charCodeAt(0)) % HASH_PRIME,
    0,
  );
  return `text-${hash.toString(36)}`;
}

const itemIdOf = (row: StockRow, library: Library) =>
  survivorOf(row.id, library)?.id ?? row.id;

/** What the user has said of each shopping item, by its id, following merges. */
export function stockByItem(event: Stocked, library: Library) {
  const stock = new Map<string, Stock>();
  for (const row of event.stock) {
    const id = itemIdOf(row, library);
    const twin = stock.get(id);
    const have = recount(
      row.have ?? 0,
      library.product.get(row.id),
      library.product.get(id),
    );
    stock.set(id, {
      have: have.plus(twin?.have ?? 0),
      ticked: !!row.ticked && (twin?.ticked ?? true),
    });
  }
  return stock;
}

function restock(
  event: Stocked,
  itemId: string,
  library: Library,
  update: (row: StockRow) => Partial<StockRow>,
): StockRow[] {
  const ticked = stockByItem(event, library).get(itemId)?.ticked;
  const rows = event.stock.some(row => row.id === itemId)
    ? event.stock
    : [...event.stock, { id: itemId, order: 0, ticked }];
  return rows.map(row =>
    itemIdOf(row, library) === itemId ? { ...row, ...update(row) } : row,
  );
}

export const tickItem = (
  event: Stocked,
  itemId: string,
  ticked: boolean,
  library: Library,
) => restock(event, itemId, library, () => ({ ticked }));

/** The count also replaces those of any products that were merged into this one. */
export const setAlreadyHave = (
  event: Stocked,
  itemId: string,
  have: string,
  library: Library,
) =>
  restock(event, itemId, library, row => ({
    have: row.id === itemId ? have : '0',
  }));
