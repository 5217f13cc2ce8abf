import {
  draftList,
  draftPrep,
  draftProduct,
  draftRecipe,
} from '../../shared/records/drafts';
import type { BarRecord } from '../../shared/records/types';
import { sampleEvent } from './events';
import { localPrice } from './localPrice';
import { sampleId } from './pours';
import { PREPS } from './preps';
import { PRODUCTS } from './products';
import { RECIPES } from './recipes';

type Drink = keyof typeof RECIPES;

const MENU_PRICES: Partial<Record<Drink, string>> = {
  negroni: '10',
  spritz: '9',
  daiquiri: '10',
  margarita: '11',
  penicillin: '12',
  espressoMartini: '11.5',
  manhattan: '12.5',
  pineappleCooler: '6',
};

const TRAINING: Drink[] = [
  'daiquiri',
  'martini',
  'whiskeySour',
  'maiTai',
  'sazerac',
];

const lists = (currency: string) => [
  draftList({
    id: sampleId('menu'),
    name: 'House menu',
    kind: 'menu',
    currency,
    targetPourCostPct: '22',
    entries: Object.entries(MENU_PRICES).map(([drink, price], order) => ({
      id: sampleId(drink),
      order,
      price: localPrice(price, currency),
    })),
  }),
  draftList({
    id: sampleId('training'),
    name: 'New starter training',
    currency,
    entries: TRAINING.map((drink, order) => ({ id: sampleId(drink), order })),
  }),
];

/** A small cocktail bar. Its ids are fixed, so loading it twice adds nothing. */
export const sampleBar = (currency = 'GBP'): BarRecord[] => [
  ...Object.entries(PRODUCTS).map(([key, product]) =>
    draftProduct({
      ...product,
      id: sampleId(key),
      currency,
      price: product.price && localPrice(product.price, currency),
    }),
  ),
  ...Object.entries(PREPS).map(([key, prep]) =>
    draftPrep({ ...prep, id: sampleId(key) }),
  ),
  ...Object.entries(RECIPES).map(([key, recipe]) =>
    draftRecipe({ ...recipe, id: sampleId(key) }),
  ),
  ...lists(currency),
  sampleEvent(currency),
];
