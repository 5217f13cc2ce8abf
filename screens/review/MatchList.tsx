import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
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

type ItemProps = Pick<Props, 'choices' | 'onChange'> & {
  ingredient: KeyedIngredient;
};

export function MatchListItem({ ingredient, choices, onChange }: ItemProps) {
  const format = useFormat();
  const { key, name, abv = '0' } = ingredient;
  const record = findChosenRecord(choices.get(key) ?? null, useLibrary());
  return (
    <View className="gap-1.5 px-4 py-2">
      <View className="flex-row items-baseline gap-2">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        {Number(abv) > 0 && (
          <Text variant="caption">{format.percent(abv)}</Text>
        )}
      </View>
      <MatchRow
        ingredient={ingredient}
        record={record}
        matchedLabel={`Uses your ${record?.name}`}
        onChange={choice => onChange(key, choice)}
      />
    </View>
  );
}

/** Matches each distinct ingredient of an import once. It scrolls, so its parent must not. */
export function MatchList({ ingredients, choices, onChange, header }: Props) {
  return (
    <VirtualList
      data={ingredients}
      keyExtractor={item => item.key}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <MatchListItem
          ingredient={item}
          choices={choices}
          onChange={onChange}
        />
      )}
    />
  );
}
