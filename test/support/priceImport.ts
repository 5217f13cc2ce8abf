import type { Team } from '../../shared/api/teams';
import { buildCatalogue } from '../../shared/imports/catalogue';
import { planImport } from '../../shared/imports/planImport';
import { getInitialSelection } from '../../shared/imports/selection';
import type { PriceListProduct } from '../../shared/parsing/priceList/types';
import { runTaskSync } from '../../shared/parsing/task';
import { libraryOf, withRecords } from '../../shared/records/library';
import type { Product } from '../../shared/records/types';

/** 700 ml at 40% for 30.00, unless `fields` says otherwise. */
export const createRow = (
  name: string,
  fields: Partial<PriceListProduct> = {},
): PriceListProduct => ({
  rowNumber: 0,
  name,
  bottleMl: '700',
  size: '700',
  sizeUnit: 'ml',
  price: '30',
  packCount: null,
  packPrice: null,
  currency: null,
  abv: '40',
  category: null,
  barcode: null,
  warnings: [],
  ...fields,
});

/** Imports `rows`, in pounds, with the selection that the user is first shown. */
export function importRows(
  rows: PriceListProduct[],
  pantry: Product[] = [],
  teams: Team[] = [],
) {
  const library = libraryOf(pantry);
  const conversion = {
    products: rows.map((row, index) => ({ ...row, rowNumber: index + 1 })),
    skippedRows: [],
  };
  const catalogue = runTaskSync(
    buildCatalogue(conversion, { library, teams, currency: 'GBP' }),
  );
  const selection = getInitialSelection(catalogue.items);
  const plan = runTaskSync(planImport(selection, 'GBP'));
  const imported = withRecords(
    library,
    plan.edits.map(edit => edit.after),
  );
  return {
    ...catalogue,
    ...plan,
    selection,
    products: [...imported.product.values()],
  };
}
