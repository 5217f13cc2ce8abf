import type { Category } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';

type Stock = Pick<Product, 'name' | 'category' | 'abv' | 'size' | 'price'> &
  Partial<Product>;

const stock = (
  name: string,
  category: Category,
  abv: string,
  size: string,
  price: string | null,
  rest: Partial<Product> = {},
): Stock => ({ name, category, abv, size, price, ...rest });

const wine = (name: string, abv: string, price: string) =>
  stock(name, 'wine', abv, '750', price, { allergens: ['sulphites'] });

const mixer = (name: string, casePrice: string) =>
  stock(name, 'mixer', '0', '200', casePrice, { packCount: 24 });

/** Prices are in pounds. The absinthe has none, so that one drink's cost is incomplete. */
export const PRODUCTS = {
  gin: stock('London dry gin', 'spirit', '43.1', '700', '19.50'),
  vodka: stock('Vodka', 'spirit', '40', '700', '16.80'),
  whiteRum: stock('White rum', 'spirit', '40', '700', '18.25'),
  darkRum: stock('Jamaican rum', 'spirit', '43', '700', '24.50'),
  tequila: stock('Tequila blanco', 'spirit', '40', '700', '27.00'),
  bourbon: stock('Bourbon', 'spirit', '45', '700', '24.00'),
  rye: stock('Rye whiskey', 'spirit', '50', '700', '32.50'),
  scotch: stock('Blended Scotch', 'spirit', '40', '700', '19.00'),
  islay: stock('Islay single malt', 'spirit', '46', '700', '39.00'),
  cognac: stock('Cognac VSOP', 'spirit', '40', '700', '36.00'),
  cachaca: stock('Cachaça', 'spirit', '40', '700', '20.50'),
  absinthe: stock('Absinthe', 'spirit', '68', '500', null),
  campari: stock('Campari', 'liqueur', '25', '700', '15.50'),
  aperol: stock('Aperol', 'liqueur', '11', '700', '12.75'),
  tripleSec: stock('Triple sec', 'liqueur', '40', '700', '21.00'),
  coffeeLiqueur: stock('Coffee liqueur', 'liqueur', '20', '700', '15.25'),
  peach: stock('Crème de pêche', 'liqueur', '18', '500', '12.40'),
  sweetVermouth: wine('Sweet vermouth', '16', '14.50'),
  dryVermouth: wine('Dry vermouth', '18', '11.75'),
  prosecco: wine('Prosecco', '11', '7.95'),
  soda: mixer('Soda water', '12.00'),
  tonic: mixer('Tonic water', '18.00'),
  gingerBeer: mixer('Ginger beer', '19.20'),
  lime: stock('Lime juice', 'juice', '0', '1000', '6.50'),
  lemon: stock('Lemon juice', 'juice', '0', '1000', '5.50'),
  pineapple: stock('Pineapple juice', 'juice', '0', '1000', '2.20'),
  orgeat: stock('Orgeat', 'syrup', '0', '700', '7.40', { allergens: ['nuts'] }),
  agave: stock('Agave syrup', 'syrup', '0', '700', '8.60'),
  bitters: stock('Aromatic bitters', 'other', '44.7', '200', '9.80'),
  espresso: stock('Espresso', 'other', '0', '1000', '7.00'),
  eggWhite: stock('Egg white', 'other', '0', '500', '3.25', {
    allergens: ['egg'],
  }),
  water: stock('Filtered water', 'other', '0', '1000', '0'),
  sugar: stock('Caster sugar', 'other', '0', '1000', '1.90', { sizeUnit: 'g' }),
  honey: stock('Honey', 'other', '0', '680', '5.20', { sizeUnit: 'g' }),
  ginger: stock('Root ginger', 'other', '0', '500', '2.80', { sizeUnit: 'g' }),
  cherry: stock('Maraschino cherries', 'other', '0', '50', '15.00', {
    sizeUnit: 'piece',
  }),
};
