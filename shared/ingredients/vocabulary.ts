import { ALLERGENS, type Allergen, type Category } from '../records/enums';
import { GROCERIES, JUICES, MIXERS, SYRUPS } from './alcoholFreeTables';
import { BITTERS, LIQUEURS, SPIRITS, WINES } from './alcoholicTables';

export interface GenericIngredient {
  /** Unique in the vocabulary. */
  name: string;
  /** The group of near substitutes: "Whiskey" for Bourbon and for Whiskey itself. */
  kind: string;
  category: Category;
  /** A typical percentage. */
  abv: number;
  synonyms: string[];
  /** Weaker evidence than a synonym: "Bulleit" is Bourbon, but "Bulleit Rye" is not. */
  brands: string[];
  /** Typical ones. An empty array does not mean allergen-free. */
  allergens: Allergen[];
}

const splitList = (cell = '') => cell.split(', ').filter(Boolean);

function parseTable(table: string, category: Category): GenericIngredient[] {
  return table
    .trim()
    .split('\n')
    .map(row => {
      const [name = '', kind, abv, synonyms, brands, allergens] = row
        .split('|')
        .map(cell => cell.trim());
      return {
        name,
        kind: kind || name,
        category,
        abv: Number(abv),
        synonyms: splitList(synonyms),
        brands: splitList(brands),
        allergens: ALLERGENS.filter(allergen =>
          splitList(allergens).includes(allergen),
        ),
      };
    });
}

export const VOCABULARY: readonly GenericIngredient[] = [
  ...parseTable(SPIRITS, 'spirit'),
  ...parseTable(LIQUEURS, 'liqueur'),
  ...parseTable(WINES, 'wine'),
  ...parseTable(BITTERS, 'other'),
  ...parseTable(SYRUPS, 'syrup'),
  ...parseTable(JUICES, 'juice'),
  ...parseTable(MIXERS, 'mixer'),
  ...parseTable(GROCERIES, 'other'),
];
