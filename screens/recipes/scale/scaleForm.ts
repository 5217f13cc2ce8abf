import type { ZodSafeParseResult } from 'zod';
import type { TypedQuantity } from '../../../components/QuantityField';
import type { Costing, LineFigures } from '../../../shared/bar/figures';
import type { Format } from '../../../shared/bar/format';
import {
  type Batch,
  type BatchTarget,
  scaleRecipe,
} from '../../../shared/bar/scaling';
import { measureOf } from '../../../shared/bar/units';
import type { FormFields } from '../../../shared/parsing/formFields';
import type { EntryUnit } from '../../../shared/parsing/quantities';
import type { LineUnit, SizeUnit } from '../../../shared/records/enums';
import type { Line, Recipe } from '../../../shared/records/types';

/** Each mode keeps its own text, so that looking at another loses nothing. */
export interface ScaleValues {
  mode: BatchTarget['mode'];
  serves: string;
  volume: TypedQuantity;
  anchor: TypedQuantity & { line: Line };
  dilution: string;
}

export interface ScaleResult {
  /** Null while any field is wrong. */
  batch: Batch | null;
  errors: { target?: string; dilution?: string };
}

const UNITS_BY_MEASURE: Record<SizeUnit, EntryUnit[]> = {
  ml: ['ml', 'l', 'oz'],
  g: ['g', 'kg'],
  piece: ['piece'],
};

const MEASURE_WANTED: Record<SizeUnit, string> = {
  ml: 'Enter a volume, as the recipe does',
  g: 'Enter a weight, as the recipe does',
  piece: 'Enter pieces, as the recipe does',
};

export const unitsLike = (unit: LineUnit) => [
  ...new Set([...UNITS_BY_MEASURE[measureOf(unit)], unit]),
];

/** Starts from a whole bottle, which is what a batch is most often built around. */
export const anchorOn = (
  { line, product }: LineFigures,
  format: Format,
): ScaleValues['anchor'] =>
  product?.size && product.sizeUnit === measureOf(line.unit)
    ? { line, amount: format.field(product.size), unit: product.sizeUnit }
    : { line, amount: format.field(line.amount), unit: line.unit };

function readTarget(
  { mode, serves, volume, anchor }: ScaleValues,
  fields: FormFields,
): ZodSafeParseResult<BatchTarget> {
  switch (mode) {
    case 'serves':
      return fields.count
        .transform(count => ({ mode, serves: count }))
        .safeParse(serves);
    case 'volume':
      return fields
        .volume(volume.unit)
        .transform(ml => ({ mode, ml }))
        .safeParse(volume.amount);
    case 'ingredient':
      return fields.quantity
        .transform(quantity => ({ mode, lineId: anchor.line.id, quantity }))
        .safeParse(anchor);
  }
}

const whyNoBatch = ({ mode, anchor }: ScaleValues) =>
  mode === 'ingredient'
    ? MEASURE_WANTED[measureOf(anchor.line.unit)]
    : 'This recipe has no liquid. Scale it by serves';

export function readScale(
  values: ScaleValues,
  recipe: Recipe,
  fields: FormFields,
  costing: Costing,
): ScaleResult {
  const target = readTarget(values, fields);
  const dilution = fields.dilution.safeParse(values.dilution);
  if (!target.success || !dilution.success) {
    return {
      batch: null,
      errors: {
        target: target.error?.issues[0]?.message,
        dilution: dilution.error?.issues[0]?.message,
      },
    };
  }
  const batch = scaleRecipe(
    recipe,
    { ...target.data, dilutionPct: dilution.data },
    costing,
  );
  return { batch, errors: batch ? {} : { target: whyNoBatch(values) } };
}
