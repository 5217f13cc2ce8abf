import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { RowFooterProps } from '../../components/ingredients/IngredientRows';
import type { HasLineValues } from '../../components/ingredients/lineValues';
import { Text } from '../../components/Text';
import { useLibrary } from '../../hooks/useLibrary';
import { measureOf } from '../../shared/bar/units';
import {
  findChosenRecord,
  toLineSource,
} from '../../shared/review/ingredientChoice';
import type { DraftLine } from '../../shared/review/recipeDraft';
import { MatchRow } from './MatchRow';

interface Props extends RowFooterProps {
  source: DraftLine;
}

/** Goes under an editor row: the Pantry match for `source`, and a prompt while its amount is blank. */
export function LineMatch({ source, index, line, setSource }: Props) {
  const library = useLibrary();
  const typedAmount = useWatch<HasLineValues>({
    name: `lines.${index}.quantity.amount`,
  });
  return (
    <View className="gap-1.5 pb-3">
      {source.amount === null && typedAmount === '' && (
        <Text variant="caption" tone="amber">
          {source.amountText
            ? `The source says “${source.amountText}”. How much do you use?`
            : 'The source gives no clear amount. How much do you use?'}
        </Text>
      )}
      {source.isOptional && (
        <Text variant="caption">Optional. Tap its name to remove it.</Text>
      )}
      <MatchRow
        ingredient={source}
        sizeUnit={measureOf(source.unit)}
        record={findChosenRecord(line, library)}
        matchedLabel={`Matched to “${source.name}”`}
        onChange={choice => setSource(toLineSource(source, choice))}
      />
    </View>
  );
}
