import SearchX from 'lucide-react-native/icons/search-x';
import { type Dispatch, memo, type SetStateAction, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Hairline } from '../../components/Card';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/useFormat';
import { useResultList } from '../../hooks/useResultList';
import type { Catalogue, CatalogueItem } from '../../shared/imports/catalogue';
import {
  deselectItems,
  isBulkSelectable,
  isSelected,
  type Selection,
  selectItems,
  toggleItem,
} from '../../shared/imports/selection';
import { CatalogueRow } from './CatalogueRow';

interface Props {
  catalogue: Catalogue;
  visibleItems: readonly CatalogueItem[];
  selection: Selection;
  onChange: Dispatch<SetStateAction<Selection>>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 8 },
});

export const CatalogueList = memo(function ShownItems({
  catalogue,
  visibleItems,
  selection,
  onChange,
}: Props) {
  const format = useFormat();
  const handleToggle = useCallback(
    (item: CatalogueItem) => onChange(current => toggleItem(current, item)),
    [onChange],
  );
  const scope =
    visibleItems.length === catalogue.items.length ? 'all' : 'shown';
  const isEmptyList = catalogue.items.length === 0;

  return (
    <>
      <View className="min-h-11 flex-row items-center border-b border-rim pl-4">
        <Text variant="caption" aria-live="polite" className="flex-1">
          {format.count(visibleItems.length, 'row')}
        </Text>
        {visibleItems.some(item => isSelected(selection, item)) && (
          <Button
            compact
            look="quiet"
            label={`Untick ${scope}`}
            onPress={() => onChange(deselectItems(selection, visibleItems))}
          />
        )}
        {visibleItems.some(item => isBulkSelectable(selection, item)) && (
          <Button
            compact
            look="quiet"
            label={`Tick ${scope}`}
            onPress={() => onChange(selectItems(selection, visibleItems))}
          />
        )}
      </View>
      <VirtualList
        {...useResultList<CatalogueItem>(visibleItems)}
        data={visibleItems}
        keyExtractor={item => item.id}
        ItemSeparatorComponent={Hairline}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <CatalogueRow
            item={item}
            currency={catalogue.currency}
            checked={isSelected(selection, item)}
            onToggle={handleToggle}
          />
        )}
        ListEmptyComponent={
          <BlankSlate
            icon={SearchX}
            title={isEmptyList ? 'No products found' : 'No products match'}
            message={
              isEmptyList
                ? 'See why the rows were left out, or go back and check the columns.'
                : 'Try fewer words, another spelling or another filter.'
            }
          />
        }
      />
    </>
  );
});
