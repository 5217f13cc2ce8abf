import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { VirtualList } from '../../components/VirtualList';
import { useDeferredOverscan } from '../../hooks/useDeferredOverscan';
import type { ListedDrink } from '../../shared/bar/menus';

const NO_ANCHOR = { disabled: true };
const styles = StyleSheet.create({ content: { paddingHorizontal: 16 } });
const idOf = (drink: ListedDrink) => drink.entry.id;

export function DrinkRows<Drink extends ListedDrink>(
  props: FlashListProps<Drink>,
) {
  return (
    <VirtualList
      {...props}
      {...useDeferredOverscan()}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.content}
    />
  );
}
