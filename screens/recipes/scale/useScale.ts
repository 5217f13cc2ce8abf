import { useState } from 'react';
import { useCosting } from '../../../hooks/useCosting';
import { useFormat } from '../../../hooks/useFormat';
import { useFormFields } from '../../../hooks/useFormFields';
import type { LineFigures } from '../../../shared/bar/figures';
import type { Recipe } from '../../../shared/records/types';
import { type ScaleValues, anchorOn, readScale } from './scaleForm';

const STARTING_SERVES = 10;
const STARTING_VOLUMES = { ml: '1000', oz: '32' };

/** The batch is worked out from the text on each render, so it can never be out of date. */
export function useScale(recipe: Recipe, firstLine: LineFigures) {
  const costing = useCosting(recipe.teamId);
  const format = useFormat();
  const fields = useFormFields();
  const [{ anchor, ...typed }, setTyped] = useState<Partial<ScaleValues>>({});

  // An edit to the recipe may have removed the chosen line, or changed how it is measured.
  const anchorStands =
    anchor &&
    recipe.lines.some(
      ({ id, unit }) => id === anchor.line.id && unit === anchor.line.unit,
    );
  const values: ScaleValues = {
    mode: 'serves',
    serves: format.field(Math.max(STARTING_SERVES, recipe.serves)),
    volume: { amount: STARTING_VOLUMES[format.unit], unit: format.unit },
    dilution: format.field(recipe.dilutionPct),
    ...typed,
    anchor: anchorStands ? anchor : anchorOn(firstLine, format),
  };

  return {
    values,
    update: (changes: Partial<ScaleValues>) =>
      setTyped(before => ({ ...before, ...changes })),
    ...readScale(values, recipe, fields, costing),
  };
}
