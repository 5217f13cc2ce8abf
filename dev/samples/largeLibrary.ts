import Decimal from 'decimal.js';
import {
  draftLine,
  draftList,
  draftProduct,
  draftRecipe,
} from '../../shared/records/drafts';
import type { Category, LineUnit } from '../../shared/records/enums';
import type { BarRecord, Product, Recipe } from '../../shared/records/types';
import { eventsFrom } from './events';
import { localPrice } from './localPrice';
import { drinkName, listName, productName } from './names';
import { PRODUCTS } from './products';
import { seededRandom, type Random } from './random';
import { RECIPES } from './recipes';

const KINDS = Object.values(PRODUCTS);
const CLASSICS = Object.values(RECIPES).filter(recipe => !('serves' in recipe));
const RECIPES_PER_LIST = 100;
const LIST_LENGTH = 16;

/** The five lines of every drink. */
const SLOTS: { from: Category[]; amounts: string[]; unit: LineUnit }[] = [
  { from: ['spirit'], amounts: ['40', '45', '50', '60'], unit: 'ml' },
  { from: ['liqueur', 'wine'], amounts: ['10', '15', '20', '30'], unit: 'ml' },
  { from: ['juice', 'mixer'], amounts: ['20', '22.5', '25', '60'], unit: 'ml' },
  { from: ['syrup'], amounts: ['0.25', '0.5', '0.75'], unit: 'oz' },
  { from: ['other'], amounts: ['1', '2', '3'], unit: 'dash' },
];

function makeProducts(random: Random, length: number, currency: string) {
  return Array.from({ length }, (_, index) => {
    const kind = KINDS[index] ?? random.pick(KINDS);
    const markUp = Decimal.div(80 + random.below(90), 100);
    return draftProduct({
      ...kind,
      id: `large-product-${index}`,
      name: productName(random, kind.name),
      currency,
      price: kind.price && localPrice(markUp.times(kind.price), currency),
    });
  });
}

function makeRecipes(random: Random, length: number, pantry: Product[]) {
  const slots = SLOTS.map(slot => {
    const fitting = pantry.filter(
      item => item.sizeUnit === 'ml' && slot.from.includes(item.category),
    );
    return { ...slot, shelf: fitting.length > 0 ? fitting : pantry };
  });
  return Array.from({ length }, (_, index) => {
    const classic = random.pick(CLASSICS);
    return draftRecipe({
      ...classic,
      id: `large-recipe-${index}`,
      name: drinkName(random, classic.name),
      lines: slots.map(({ shelf, amounts, unit }, order) =>
        draftLine({
          id: `line-${order}`,
          order,
          pantryItemId: random.pick(shelf).id,
          amount: random.pick(amounts),
          unit,
        }),
      ),
    });
  });
}

function makeLists(random: Random, drinks: Recipe[], currency: string) {
  return Array.from(
    { length: Math.ceil(drinks.length / RECIPES_PER_LIST) },
    (_, index) => {
      const kind = index % 2 === 0 ? 'menu' : 'list';
      const first = index * RECIPES_PER_LIST;
      return draftList({
        id: `large-list-${index}`,
        name: listName(random, kind),
        kind,
        currency,
        targetPourCostPct: kind === 'menu' ? '22' : null,
        entries: drinks
          .slice(first, first + LIST_LENGTH)
          .map(({ id }, order) => ({
            id,
            order,
            ...(kind === 'menu' && {
              price: localPrice(9 + random.below(7), currency),
            }),
          })),
      });
    },
  );
}

interface LibraryOptions {
  recipes: number;
  products: number;
  currency?: string;
  seed?: number;
}

/** Five-line variations on the sample bar's drinks. The same options give the same records. */
export function largeLibrary({
  recipes,
  products,
  currency = 'GBP',
  seed = 1,
}: LibraryOptions): BarRecord[] {
  const random = seededRandom(seed);
  const pantry = makeProducts(random, products, currency);
  const drinks = makeRecipes(random, recipes, pantry);
  const lists = makeLists(random, drinks, currency);
  return [...pantry, ...drinks, ...lists, ...eventsFrom(lists, random)];
}
