import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary } from '../../hooks/useLibrary';
import {
  type IngredientChoice,
  type IngredientChoices,
  type KeyedIngredient,
  findChosenRecord,
} from '../../shared/review/ingredientChoice';
import { MatchRow } from './MatchRow';

interface Props {
  ingredients: readonly KeyedIngredient[];
  choices: IngredientChoices;
  onChange(key: string, choice: IngredientChoice): void;
  header?: ReactElement;
}

/** Matches each distinct ingredient of an import once. It scrolls, so its parent must not. */
export function MatchList({ ingredients, choices, onChange, header }: Props) {
  const library = useLibrary();
  const format = useFormat();

  function renderItem({ item }: { item: KeyedIngredient }) {
    const record = findChosenRecord(choices.get(item.key) ?? null, library);
    return (
      <View className="gap-1.5 px-4 py-2">
        <View className="flex-row items-baseline gap-2">
          <Text variant="strong" className="shrink">
            {item.name}
          </Text>
          {Number(item.abv) > 0 && (
            <Text variant="caption">{format.percent(item.abv ?? null)}</Text>
          )}
        </View>
        <MatchRow
          ingredient={item}
          record={record}
          matchedLabel={`Uses your ${record?.name}`}
          onChange={choice => onChange(item.key, choice)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={ingredients}
      extraData={choices}
      keyExtractor={item => item.key}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}
