import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { readableLines } from '../../components/ingredients/lineValues';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { useLibrary } from '../../hooks/useLibrary';
import { blendOf } from '../../shared/bar/blend';
import {
  type DilutionSuggestion,
  suggestDilutions,
} from '../../shared/bar/dilution';
import { drinkStrength } from '../../shared/bar/strength';
import type { RecipeValues } from './recipeValues';

const Suggestion = memo(function SuggestionChip({
  technique,
  dilutionPct,
}: DilutionSuggestion) {
  const { control, setValue } = useFormContext<RecipeValues>();
  const selected = useWatch({ control, name: 'dilutionPct' }) === dilutionPct;
  return (
    <Chip
      label={`${technique} ${useFormat().percent(dilutionPct)}`}
      selected={selected}
      onPress={() =>
        setValue('dilutionPct', selected ? '' : dilutionPct, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
});

export function DilutionChips() {
  const rows = useWatch<RecipeValues, 'lines'>({ name: 'lines' });
  const lines = readableLines(rows, useFormFields());
  const blend = blendOf({ lines }, useLibrary());
  const undilutedAbv = drinkStrength(blend, '0').abv;
  return suggestDilutions(undilutedAbv).map(suggestion => (
    <Suggestion key={suggestion.technique} {...suggestion} />
  ));
}
