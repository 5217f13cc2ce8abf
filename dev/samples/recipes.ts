import type { draftRecipe } from '../../shared/records/drafts';
import { lines } from './pours';

const STIRRED = { method: 'Stir with ice and strain.', dilutionPct: '25' };
const SHAKEN = {
  method: 'Shake hard with ice and fine strain.',
  dilutionPct: '35',
};
const BUILT = {
  method: 'Build over cubed ice and stir once.',
  dilutionPct: '10',
};

export const RECIPES = {
  negroni: {
    ...STIRRED,
    name: 'Negroni',
    glass: 'Rocks',
    garnish: 'Orange slice',
    tags: ['Aperitivo', 'Stirred'],
    lines: lines({ gin: 30, campari: 30, sweetVermouth: 30 }),
  },
  martini: {
    ...STIRRED,
    name: 'Dry Martini',
    glass: 'Martini',
    garnish: 'Lemon twist',
    tags: ['Stirred'],
    lines: lines({ gin: 60, dryVermouth: 10 }),
  },
  manhattan: {
    ...STIRRED,
    name: 'Manhattan',
    glass: 'Nick & Nora',
    garnish: 'Cherry',
    tags: ['Stirred', 'Nightcap'],
    lines: lines({
      rye: 50,
      sweetVermouth: 20,
      bitters: [2, 'dash'],
      cherry: [1, 'piece'],
    }),
  },
  sazerac: {
    ...STIRRED,
    name: 'Sazerac',
    method:
      'Rinse a chilled glass with the absinthe. Stir the rest with ice and strain.',
    glass: 'Rocks',
    garnish: 'Lemon twist',
    tags: ['Stirred', 'Nightcap'],
    lines: lines({
      cognac: 50,
      sugarSyrup: [1, 'barspoon'],
      bitters: [2, 'dash'],
      absinthe: 5,
    }),
  },
  daiquiri: {
    ...SHAKEN,
    name: 'Daiquiri',
    glass: 'Coupe',
    garnish: 'Lime wheel',
    tags: ['Sour'],
    lines: lines({ whiteRum: 60, lime: 22.5, sugarSyrup: 15 }),
  },
  margarita: {
    ...SHAKEN,
    name: 'Margarita',
    glass: 'Coupe',
    garnish: 'Half salt rim',
    tags: ['Sour', 'Summer'],
    lines: lines({
      tequila: 50,
      tripleSec: 20,
      lime: 20,
      agave: [1, 'barspoon'],
    }),
  },
  whiskeySour: {
    ...SHAKEN,
    name: 'Whiskey Sour',
    method: 'Shake without ice, then with ice. Strain over a large cube.',
    glass: 'Rocks',
    garnish: 'Orange twist',
    tags: ['Sour'],
    lines: lines({ bourbon: 50, lemon: 25, sugarSyrup: 20, eggWhite: 15 }, [
      'eggWhite',
    ]),
  },
  penicillin: {
    ...SHAKEN,
    name: 'Penicillin',
    method: 'Shake all but the malt, strain over ice and float the malt.',
    glass: 'Rocks',
    garnish: 'Candied ginger',
    tags: ['Sour', 'Modern'],
    lines: lines({ scotch: 60, lemon: 22.5, honeyGinger: 22.5, islay: 7.5 }, [
      'islay',
    ]),
  },
  espressoMartini: {
    ...SHAKEN,
    name: 'Espresso Martini',
    glass: 'Martini',
    garnish: 'Three coffee beans',
    tags: ['Modern', 'Nightcap'],
    lines: lines({
      vodka: 50,
      coffeeLiqueur: 30,
      espresso: 30,
      sugarSyrup: 10,
    }),
  },
  maiTai: {
    ...SHAKEN,
    name: 'Mai Tai',
    glass: 'Rocks',
    garnish: 'Mint sprig',
    tags: ['Summer'],
    lines: lines({ darkRum: 60, tripleSec: 15, orgeat: 15, lime: 30 }),
  },
  spritz: {
    ...BUILT,
    name: 'Spritz',
    glass: 'Wine',
    garnish: 'Orange slice',
    tags: ['Aperitivo', 'Long', 'Summer'],
    lines: lines({ aperol: 60, prosecco: 90, soda: 30 }, ['prosecco', 'soda']),
  },
  fishHouse: {
    name: 'Fish House Punch',
    method:
      'Stir in a bowl, chill for two hours and serve over a block of ice.',
    dilutionPct: '10',
    serves: 10,
    glass: 'Punch cup',
    garnish: 'Lemon wheels and nutmeg',
    tags: ['Sharing'],
    lines: lines({
      darkRum: 300,
      cognac: 150,
      peach: 60,
      lemon: 180,
      sugarSyrup: 150,
      water: 500,
    }),
  },
  gingerMule: {
    ...BUILT,
    name: 'Virgin Mule',
    glass: 'Highball',
    garnish: 'Lime wedge',
    tags: ['Long'],
    lines: lines({ limeCordial: 25, lime: 10, gingerBeer: 150 }, [
      'gingerBeer',
    ]),
  },
  pineappleCooler: {
    ...BUILT,
    name: 'Piña Cooler',
    glass: 'Highball',
    garnish: 'Pineapple leaf',
    tags: ['Long', 'Summer'],
    lines: lines({ pineapple: 90, lime: 20, orgeat: 15, soda: 60 }, ['soda']),
  },
} satisfies Record<string, Parameters<typeof draftRecipe>[0]>;
