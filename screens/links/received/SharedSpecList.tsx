import { useMemo } from 'react';
import { View } from 'react-native';
import { RecordTitle } from '../../../components/RecordTitle';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useCosting } from '../../../hooks/useCosting';
import { useFormat } from '../../../hooks/useFormat';
import type { SharedContent } from '../../../shared/api/shares';
import { toSharedLibrary } from '../../../shared/links/sharedLibrary';
import { SharedPrepSpec, SharedRecipeSpec } from './SharedSpecs';

/** The shared recipes, followed by the preps that they use. */
export function SharedSpecList({ content }: { content: SharedContent }) {
  const format = useFormat();
  const ownCosting = useCosting();
  const library = useMemo(() => toSharedLibrary(content), [content]);
  const costing = useMemo(
    () => ({ ...ownCosting, library }),
    [ownCosting, library],
  );
  const specs = useMemo(
    () => [...library.recipe.values(), ...library.prep.values()],
    [library],
  );

  return (
    <VirtualList
      // It holds no controls, so a keyboard can scroll it only if it takes focus.
      focusable
      data={specs}
      keyExtractor={spec => spec.id}
      getItemType={spec => spec.entity}
      ListHeaderComponent={
        content.targetType === 'list' ? (
          <View className="px-4 pb-4">
            <RecordTitle name={content.name} />
            <Text tone="smoke">
              {format.count(content.recipes.length, 'drink')}
            </Text>
          </View>
        ) : null
      }
      renderItem={({ item }) => (
        <View className="gap-3 px-4 pb-7 pt-1">
          {item.entity === 'recipe' ? (
            <SharedRecipeSpec recipe={item} costing={costing} />
          ) : (
            <SharedPrepSpec prep={item} costing={costing} />
          )}
        </View>
      )}
    />
  );
}
