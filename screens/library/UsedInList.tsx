import { type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { Ingredient } from '../../shared/bar/ingredients';
import { usedIn, findUsageThroughPreps } from '../../shared/bar/usage';
import type { Library, Prep, Recipe } from '../../shared/records/types';
import { Hairline } from '../../components/Card';
import { RecipeRow } from '../../components/RecipeRow';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { PrepRow } from '../preps/PrepRow';

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 24 },
});

/** What lists the ingredient, and then what gets it by way of a prep. */
function usesOf(ingredient: Ingredient, library: Library): (Prep | Recipe)[] {
  const usages = [
    usedIn(ingredient, library),
    findUsageThroughPreps(ingredient, library),
  ];
  return [
    ...new Set(usages.flatMap(({ preps, recipes }) => [...preps, ...recipes])),
  ];
}

interface Props {
  ingredient: Ingredient;
  /** The rest of the screen, which scrolls with the list. */
  header: ReactElement;
}

export function UsedInList({ ingredient, header }: Props) {
  const library = useLibrary();
  const open = useOpenRecord();
  const uses = useMemo(
    () => usesOf(ingredient, library),
    [ingredient, library],
  );
  return (
    <VirtualList
      data={uses}
      keyExtractor={use => use.id}
      getItemType={use => use.entity}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text tone="smoke">
          Nothing yet. Pick it as an ingredient in a recipe.
        </Text>
      }
      renderItem={({ item }) => (
        <Pressable
          role="button"
          onPress={() => open(item)}
          className="active:opacity-60"
        >
          {item.entity === 'recipe' ? (
            <RecipeRow recipe={item} />
          ) : (
            <PrepRow prep={item} />
          )}
        </Pressable>
      )}
    />
  );
}
