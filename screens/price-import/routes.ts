import { ImportPricesScreen } from './ImportPricesScreen';

export const priceImportRoutes = { ImportPrices: ImportPricesScreen };
