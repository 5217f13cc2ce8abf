import type { Team } from '../api/teams';
import { dayOf } from '../bar/calendar';
import { liveByName } from '../records/names';
import type { Product } from '../records/types';
import { getAccess } from '../teams/access';
import type { PrintContext } from './document';
import {
  type Cell,
  moneyCell,
  numberCell,
  type Spreadsheet,
} from './spreadsheet';

/** `readPriceList` maps these headings, up to Barcode, without asking. */
const HEADINGS = [
  'Name',
  'Category',
  'Size',
  'Unit',
  'Pack count',
  'Pack price',
  'Currency',
  'ABV %',
  'Barcode',
  'Allergens',
  'Notes',
];

export function buildPantrySpreadsheet(
  teams: readonly Team[],
  { costing, format, printedOn }: PrintContext,
): Spreadsheet {
  function buildRow(product: Product): Cell[] {
    const { canSeeCosts } = getAccess(product.teamId, teams);
    const price = canSeeCosts ? product.price : null;
    return [
      product.name,
      product.category,
      numberCell(product.size),
      product.sizeUnit,
      numberCell(product.packCount),
      moneyCell(price, product.currency, format),
      product.currency,
      numberCell(product.abv),
      product.barcode,
      product.allergens.join(', '),
      price !== null && product.priceIsEstimate ? 'Estimated price' : null,
    ];
  }
  const rows = liveByName(costing.library.product).map(buildRow);
  return {
    title: `Pantry ${dayOf(printedOn)}`,
    tabs: [{ name: 'Pantry', rows: [HEADINGS, ...rows] }],
  };
}
