import { strToU8, zipSync } from 'fflate';

export const encodeJson = (value: unknown) => strToU8(JSON.stringify(value));

/** A `Uint8Array` value is stored as is. Any other is stored as JSON. */
export const createZip = (files: Record<string, unknown>, pathPrefix = '') =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, value]) => [
        pathPrefix + path,
        value instanceof Uint8Array ? value : encodeJson(value),
      ]),
    ),
  );

export const GIMLET = {
  _id: 'gimlet',
  name: 'Gimlet',
  instructions: 'Strain into a cold glass.',
  method: 'Shake',
  glass: 'Coupe',
  garnish: 'Lime wheel',
  tags: ['Sour'],
  source: 'https://example.com/gimlet',
  ingredients: [
    { _id: 'gin', name: 'Gin', amount: 6, units: 'cl' },
    { _id: 'lime-juice', name: 'Lime juice', amount: 20, units: 'ml' },
  ],
};

export const GIN = {
  _id: 'gin',
  name: 'Gin',
  strength: 41.5,
  prices: [{ price: 2450, currency: 'GBP', amount: 70, units: 'cl' }],
};

export const PACK_FILES = {
  'base_methods.json': [
    { name: 'Shake', dilution_percentage: 25 },
    { name: 'Build', dilution_percentage: 10 },
  ],
  'ingredients/gin/data.json': GIN,
  'ingredients/lime-juice/data.json': {
    _id: 'lime-juice',
    name: 'Lime juice',
    strength: 0,
  },
  'ingredients/mezcal/data.json': {
    _id: 'mezcal',
    name: 'Mezcal',
    strength: 45,
  },
  'cocktails/gimlet/data.json': GIMLET,
  'cocktails/long-gimlet/data.json': {
    _id: 'long-gimlet',
    parent_cocktail_id: 'gimlet',
    name: 'Long Gimlet',
    method: 'Build',
    ingredients: [
      { _id: 'gin', name: 'Gin', amount: 2, units: 'parts' },
      { _id: 'lime-juice', name: 'Lime juice', amount: 0.5, units: 'part' },
      { name: 'Soda water', amount: 1, units: 'topup' },
    ],
  },
};
