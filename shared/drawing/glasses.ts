import { fold } from '../records/names';

/** SVG paths on a square of `GLASS_CANVAS` units. */
export interface GlassShape {
  outline: string;
  liquid: string;
  /** Ice, bubbles or a glint, stroked in white over the liquid. */
  sparkle: string;
}

export const GLASS_CANVAS = 48;

const stem = (from: number) => `M24 ${from}V39M17.5 40.5Q24 38 30.5 40.5`;

export const GLASSES = {
  rocks: {
    outline:
      'M12 12H36L34.2 35.2Q34 37.5 31.8 37.5H16.2Q14 37.5 13.8 35.2ZM13.7 34H34.3',
    liquid: 'M12.6 19.5H35.4L34.3 34H13.7Z',
    sparkle: 'M19 23.6L27.2 22.2L28.6 30L20.4 31.4Z',
  },
  coupe: {
    outline: `M10.5 11H37.5C37.5 19.5 31.5 24 24 24S10.5 19.5 10.5 11Z${stem(24)}`,
    liquid: 'M10.8 14H37.2C36 20.6 30.6 24 24 24S12 20.6 10.8 14Z',
    sparkle: 'M15 16.8Q16.5 19.8 20 20.8',
  },
  martini: {
    outline: `M10 9.5H38L24 26Z${stem(26)}`,
    liquid: 'M13 13H35L24 26Z',
    sparkle: 'M18.5 15.5L22.5 20.2',
  },
  nickAndNora: {
    outline: `M15 8.5H33C34 19 30.5 26 24 26S14 19 15 8.5Z${stem(26)}`,
    liquid: 'M14.8 12.5H33.2C33 20.5 29.6 26 24 26S15 20.5 14.8 12.5Z',
    sparkle: 'M18.2 15.5Q18.7 19.5 21 21.8',
  },
  highball: {
    outline:
      'M15.5 7.5H32.5L31.5 38.5Q31.4 40.5 29.5 40.5H18.5Q16.6 40.5 16.5 38.5ZM16.5 37.5H31.5',
    liquid: 'M15.7 12.5H32.3L31.5 37.5H16.5Z',
    sparkle:
      'M20 17L26 16L27 22L21 23ZM22.5 26.5L28.3 27.7L27.1 33.5L21.3 32.3Z',
  },
  flute: {
    outline: `M19.5 6H28.5C30.5 18 29 29 24 29S17.5 18 19.5 6Z${stem(29)}`,
    liquid: 'M18.9 11H29.1C29.8 20.8 28.2 29 24 29S18.2 20.8 18.9 11Z',
    sparkle: 'M23 14.5v.1M25.5 17.5v.1M22.8 20.5v.1M24.6 24v.1',
  },
  wine: {
    outline: `M17 7H31C36 18 33 28 24 28S12 18 17 7Z${stem(28)}`,
    liquid: 'M14.8 14.5H33.2C34.4 22 31 28 24 28S13.6 22 14.8 14.5Z',
    sparkle: 'M18 17.5Q18 22 21 24.2',
  },
  mug: {
    outline:
      'M11.5 12H31.5V34Q31.5 37.5 28 37.5H15Q11.5 37.5 11.5 34ZM31.5 17H34.5Q39 17 39 21.5V26Q39 30.5 34.5 30.5H31.5',
    liquid: 'M11.5 16.5H31.5V34Q31.5 37.5 28 37.5H15Q11.5 37.5 11.5 34Z',
    sparkle: 'M15.5 20.5V32',
  },
  hurricane: {
    outline: `M16.5 6.5H31.5Q29.5 10 29.5 13C29.5 18 32.5 21 32.5 26S28.5 34.5 24 34.5S15.5 31 15.5 26S18.5 18 18.5 13Q18.5 10 16.5 6.5Z${stem(34.5)}`,
    liquid:
      'M18.5 12H29.5C29.5 18 32.5 21 32.5 26S28.5 34.5 24 34.5S15.5 31 15.5 26S18.5 18 18.5 12Z',
    sparkle: 'M19.8 22Q17.8 27 20.8 30.2',
  },
  shot: {
    outline:
      'M16 15H32L29.7 34Q29.5 35.5 28 35.5H20Q18.5 35.5 18.3 34ZM18 31H30',
    liquid: 'M16.5 19H31.5L30 31H18Z',
    sparkle: 'M20.2 22L20.9 28',
  },
  punchBowl: {
    outline:
      'M7.5 17H40.5C40.5 28 33.5 34.5 24 34.5S7.5 28 7.5 17ZM19.5 34.2L17.5 38.5H30.5L28.5 34.2M30 21L34.5 10.5Q35.8 8 38 9.8',
    liquid: 'M7.9 21H40.1C38.7 29.5 32.3 34.5 24 34.5S9.3 29.5 7.9 21Z',
    sparkle: 'M12.5 24Q14.5 28.8 19 30.5',
  },
} satisfies Record<string, GlassShape>;

/** The first match wins, so a "champagne coupe" is a coupe and a "tiki mug" is no coffee mug. */
const NAMES: [RegExp, GlassShape][] = [
  [/\b(nick|nora|n ?& ?n)\b|sour glass/, GLASSES.nickAndNora],
  [/coup|saucer|margarita/, GLASSES.coupe],
  [/tiki|hurricane|poco|tulip|sling|pearl diver/, GLASSES.hurricane],
  [/flute|champagne/, GLASSES.flute],
  [/\bmug|\bcup\b|\btin\b|toddy|coffee|julep|tankard/, GLASSES.mug],
  [/punch|bowl|pitcher|\bjug/, GLASSES.punchBowl],
  [/hi(gh)?[ -]?ball|collins|\btall|\blong|fizz|pint|zombie/, GLASSES.highball],
  [/rocks|fashioned|tumbler|low ?ball/, GLASSES.rocks],
  [/shot|shooter|pony/, GLASSES.shot],
  [/wine|goblet|copa|balloon|spritz|snifter|sherry/, GLASSES.wine],
  [/martini|cocktail/, GLASSES.martini],
];

/** The shape for a glass as someone wrote it. One that isn't recognised is a rocks glass. */
export function glassShape(name: string): GlassShape {
  const folded = fold(name);
  return NAMES.find(([words]) => words.test(folded))?.[1] ?? GLASSES.rocks;
}
