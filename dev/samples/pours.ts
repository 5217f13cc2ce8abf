import { draftLine } from '../../shared/records/drafts';
import type { LineUnit } from '../../shared/records/enums';
import type { Line } from '../../shared/records/types';
import { PRODUCTS } from './products';

export type PrepKey = 'sugarSyrup' | 'honeyGinger' | 'limeCordial';

type Ingredient = keyof typeof PRODUCTS | PrepKey;

/** Millilitres, unless a unit is given. */
type Pours = Partial<Record<Ingredient, number | [number, LineUnit]>>;

export const sampleId = (key: string) => `sample-${key}`;

export const lines = (pours: Pours, atService: Ingredient[] = []): Line[] =>
  Object.entries(pours).map(([key, pour], order) => {
    const [amount, unit] = Array.isArray(pour) ? pour : ([pour, 'ml'] as const);
    return draftLine({
      id: key,
      order,
      amount: String(amount),
      unit,
      [key in PRODUCTS ? 'pantryItemId' : 'prepId']: sampleId(key),
      ...(atService.some(late => late === key) && { atService: true }),
    });
  });
