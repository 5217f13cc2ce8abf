import { type Blend, blendOf, type HasLines, type Part } from '../bar/blend';
import { nameOf } from '../bar/ingredients';
import { memoByIdentity } from '../bar/memo';
import { ML_PER } from '../bar/units';
import { fold } from '../records/names';
import type { Library } from '../records/types';

/** A colour, and how strongly a millilitre of it stains a drink. */
type Dye = readonly [colour: string, power: number];

const CLEAR: Dye = ['#D5E4E2', 0.12];

/** The first match wins, so the particular comes before the general. */
const DYES: [RegExp, ...Dye][] = [
  [/espresso|coffee|kahlua|cold brew|\bcafe|stout|tia maria/, '#562E16', 14],
  [/\bblue cura|curacao (blue|bleu)|butterfly pea/, '#1F9BDB', 14],
  [/violet|yvette|lavender|parfait amour/, '#9C8AD6', 10],
  [/cassis|\bmure|blackberr|blackcurrant|blueberr|sloe/, '#7E1F4B', 8],
  [/campari|red bitter|bitter (rosso|aperitiv)|peychaud/, '#DC2F1E', 9],
  [/aperol|aperitivo/, '#F7681C', 7],
  [
    /grenadine|raspberr|framboise|chambord|strawberr|hibiscus|pomegranate/,
    '#DB2F52',
    6,
  ],
  [/cranberr|cherry|watermelon|rhubarb/, '#D93654', 4],
  [/tomato|clamato/, '#CF3A22', 6],
  [/red wine|\bport\b|dubonnet/, '#7D1A30', 5],
  [
    /(sweet|red|rosso) vermouth|vermouth.*(sweet|red)|rosso|rouge|antica|punt e mes/,
    '#93361C',
    2.5,
  ],
  [
    /\bcola\b|\bcoke\b|pepsi|fernet|amaro|averna|cynar|jagermeister/,
    '#622F12',
    4,
  ],
  [
    /orange (bitters|flower|blossom)|triple sec|cointreau|maraschino|(white|clear).*(cacao|menthe)|(cacao|menthe).*(white|blanc)/,
    ...CLEAR,
  ],
  [/angostura|bitters/, '#9A3A17', 8],
  [/midori|melon|menthe|matcha|basil/, '#62C25A', 5],
  [/yellow chartreuse|galliano|suze|limoncello|banana/, '#EFD03F', 2],
  [/chartreuse|absinthe|cucumber|\bmint/, '#A9CF6B', 2],
  [/cream|milk|coconut|baileys|orgeat/, '#F3E6CB', 3],
  [/grapefruit|\brose\b|\bpink/, '#F5A08C', 2],
  [/pineapple|yolk/, '#F4D254', 2],
  [/orange|passion|mango|peach|apricot|mandarin/, '#F7A833', 2],
  [/\blime/, '#C6DE8A', 1.5],
  [/lemon/, '#F2E283', 1],
  [/(dark|black|demerara|navy) rum|blackstrap|cacao|chocolate/, '#7C3F17', 2.5],
  [
    /whisk|bourbon|\brye\b|scotch|cognac|brandy|armagnac|calvados|amaretto|anejo|\baged|\bgold|spiced|jamaica|marnier|benedictine|drambuie/,
    '#D38A2A',
    1.3,
  ],
  [/honey|maple|demerara|\btea\b|sherry|reposado/, '#DDA945', 1],
  [
    /champagne|prosecco|\bcava\b|wine|vermouth|lillet|ginger|apple|cider|beer|lager|elderflower/,
    '#EBD98F',
    0.6,
  ],
];

function stainOf({ line, ingredient }: Part) {
  const name = fold(nameOf(line, ingredient));
  const [, colour, power] = DYES.find(([words]) => words.test(name)) ?? [
    null,
    ...CLEAR,
  ];
  return { colour, weight: Number(line.amount) * ML_PER[line.unit] * power };
}

const tintOfBlend = memoByIdentity((blend: Blend) => {
  const stains = blend.map(stainOf);
  const total = stains.reduce((sum, { weight }) => sum + weight, 0);
  if (total === 0) {
    return CLEAR[0];
  }
  const channel = (at: number) => {
    const level = stains.reduce(
      (sum, { colour, weight }) =>
        sum + parseInt(colour.slice(at, at + 2), 16) * weight,
      0,
    );
    return Math.round(level / total)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
});

/** A drink's likely colour, mixed from its ingredients' names and amounts. */
export const drinkTint = (drink: HasLines, library: Library) =>
  tintOfBlend(blendOf(drink, library));
