import { useFormContext, useWatch } from 'react-hook-form';
import { readableLines } from '../../components/ingredients/lineValues';
import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useCosting } from '../../hooks/useCosting';
import { useFormFields } from '../../hooks/useFormFields';
import { recipeFigures } from '../../shared/bar/figures';
import type { RecipeValues } from './recipeValues';

/** The figures of the recipe as typed so far, and which of its parts can't be read yet. */
export function useDraftFigures() {
  const fields = useFormFields();
  const { control } = useFormContext<RecipeValues>();
  const [rows, typedDilution, typedServes] = useWatch({
    control,
    name: ['lines', 'dilutionPct', 'serves'],
  });
  const lines = readableLines(rows, fields);
  const dilutionPct = fields.dilution.safeParse(typedDilution).data;
  const serves = fields.count.safeParse(typedServes).data;
  return {
    figures: recipeFigures(
      { lines, dilutionPct: dilutionPct ?? '0', serves: serves ?? 1 },
      useCosting(useEditedTeamId()),
    ),
    unread: {
      amounts: lines.length < rows.length,
      dilution: !dilutionPct,
      serves: !serves,
    },
  };
}
