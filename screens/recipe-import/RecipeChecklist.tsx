import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/useFormat';
import { searchByName } from '../../shared/bar/search';
import type {
  PackRecipe,
  RecipePack,
} from '../../shared/parsing/barAssistant/types';
import { OmissionsNotice } from './OmissionsNotice';
import type { RecipeSelection } from './useRecipeSelection';

interface Props {
  pack: RecipePack;
  selection: RecipeSelection;
}

interface ItemProps extends Pick<Props, 'selection'> {
  recipe: PackRecipe;
}

function RecipeCheckRow({ recipe, selection }: ItemProps) {
  const detail = selection.duplicates.has(recipe) ? (
    <Text variant="caption" tone="amber">
      You already have a recipe with this name
    </Text>
  ) : (
    <Text variant="caption" numberOfLines={1}>
      {recipe.lines.map(line => line.name).join(', ') || 'No ingredients'}
    </Text>
  );
  return (
    <View className="px-4">
      <CheckRow
        title={recipe.name}
        detail={detail}
        checked={selection.isSelected(recipe)}
        onChange={checked => selection.setSelected([recipe], checked)}
      />
    </View>
  );
}

export function RecipeChecklist({ pack, selection }: Props) {
  const format = useFormat();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => searchByName(pack.recipes, query),
    [pack, query],
  );
  const newResults = results.filter(item => !selection.duplicates.has(item));
  const areAllSelected = newResults.every(selection.isSelected);

  return (
    <>
      <View className="gap-2 px-4">
        <OmissionsNotice omissions={pack.omissions} />
        <SearchField
          label="Search this file"
          value={query}
          onChangeText={setQuery}
        />
        <View className="min-h-11 flex-row items-center">
          <Text variant="caption" className="flex-1" aria-live="polite">
            {`${format.number(selection.recipes.length)} of ${format.count(pack.recipes.length, 'recipe')} ticked`}
          </Text>
          {newResults.length > 0 && (
            <Button
              compact
              look="quiet"
              className="-mr-4"
              label={areAllSelected ? 'Untick all' : 'Tick all'}
              onPress={() =>
                areAllSelected
                  ? selection.setSelected(results, false)
                  : selection.setSelected(newResults, true)
              }
            />
          )}
        </View>
      </View>
      <VirtualList
        data={results}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="smoke" className="px-4 py-8 text-center">
            {query
              ? 'No recipe in this file has that name.'
              : 'This file has only ingredients. Go on to add them.'}
          </Text>
        }
        renderItem={({ item }) => (
          <RecipeCheckRow recipe={item} selection={selection} />
        )}
      />
    </>
  );
}
