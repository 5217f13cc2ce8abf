import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import type { ListedDrink } from '../../shared/bar/menus';
import { VirtualList } from '../../components/VirtualList';

const NO_ANCHOR = { disabled: true };
const styles = StyleSheet.create({ content: { paddingHorizontal: 16 } });
const idOf = (drink: ListedDrink) => drink.entry.id;

export function DrinkRows<Drink extends ListedDrink>(
  props: FlashListProps<Drink>,
) {
  return (
    <VirtualList
      {...props}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.content}
    />
  );
}
