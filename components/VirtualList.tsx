import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type Ref, type RefObject, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

const createCellComponent = (itemCount: RefObject<number>) =>
  function Cell({
    index,
    onLayout,
    ...viewProps
  }: ViewProps & { index: number }) {
    return (
      <View
        {...viewProps}
        onLayout={event => {
          if (index < itemCount.current) {
            onLayout?.(event);
          }
        }}
      />
    );
  };

/**
 * Use instead of FlashList, which throws if a cell's layout event arrives after `data` has shrunk
 * past its index: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const itemCount = useRef(0);
  // Set during render, because that is when FlashList truncates its layouts.
  itemCount.current = props.data?.length ?? 0;
  const [Cell] = useState(() => createCellComponent(itemCount));
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
