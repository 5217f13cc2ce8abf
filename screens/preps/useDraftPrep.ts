import { useFormContext, useWatch } from 'react-hook-form';
import { readableLines } from '../../components/ingredients/lineValues';
import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useCosting } from '../../hooks/useCosting';
import { useFormFields } from '../../hooks/useFormFields';
import { prepFigures } from '../../shared/bar/figures';
import { type PrepValues, volumeSchema } from './prepValues';

/** The prep as typed so far. Its strength and cost per litre mean nothing until it `hasYield`. */
export function useDraftPrep() {
  const fields = useFormFields();
  const costing = useCosting(useEditedTeamId());
  const { control } = useFormContext<PrepValues>();
  const [rows, typedYield, typedAbv] = useWatch({
    control,
    name: ['lines', 'yieldMl', 'abv'],
  });
  const lines = readableLines(rows, fields);
  const yieldMl = volumeSchema(fields).safeParse(typedYield).data;
  const abv = fields.percent.safeParse(typedAbv).data ?? null;
  return {
    figures: prepFigures({ lines, yieldMl: yieldMl ?? '1', abv }, costing),
    hasYield: !!yieldMl,
    hasOwnAbv: abv !== null,
    unreadAmounts: lines.length < rows.length,
  };
}
