import type { Random } from './random';

const words = (text: string) => text.split(/,\s+/);

const PLACES =
  words(`Alder, Ashgrove, Beaumont, Blackwater, Brûlé, Calloway, Córdoba, Dunmore, Eastgate,
  Fairhaven, Glenrock, Harbour, Ironbridge, Jalisco, Kingfisher, Larkspur, Málaga, Northstar, Oakham,
  Pembroke, Quayside, Ravello, São Bento, Thornbury, Umber, Valmont, Westerly, Yarrow, Zürich`);

const HOUSES = words(
  `& Co., Brothers, Cellars, Estate, Farm, Heritage, House, Mill, Reserve, Select, Valley, Works`,
);

const MOODS =
  words(`Amber, Autumn, Bitter, Black, Burnt, Café, Coastal, Copper, Dirty, Electric, Frozen,
  Golden, Hibiscus, Improved, Jalapeño, Late, Midnight, Nordic, Orchard, Perfect, Quince, Rosé, Royal,
  Salted, Smoked, Spiced, Toasted, Velvet, White, Winter, Yuzu`);

export const productName = (random: Random, kind: string) =>
  `${random.pick(PLACES)} ${random.pick(HOUSES)} ${kind}`;

export const drinkName = (random: Random, classic: string) =>
  `${random.pick(MOODS)} ${random.pick(PLACES)} ${classic}`;

export const listName = (random: Random, kind: string) =>
  `${random.pick(PLACES)} ${random.pick(MOODS)} ${kind}`;
