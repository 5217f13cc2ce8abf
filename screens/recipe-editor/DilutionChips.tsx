import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { useFormat } from '../../hooks/useFormat';
import {
  type DilutionSuggestion,
  suggestDilutions,
} from '../../shared/bar/dilution';
import type { RecipeValues } from './recipeValues';
import { useDraftFigures } from './useDraftFigures';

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
  const { undilutedAbv } = useDraftFigures().figures;
  return suggestDilutions(undilutedAbv).map(suggestion => (
    <Suggestion key={suggestion.technique} {...suggestion} />
  ));
}
