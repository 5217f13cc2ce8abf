import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useDeferredOverscan } from './useDeferredOverscan';

const NO_ANCHOR = { disabled: true };

/** Props for a FlashList of search results, which returns to the best match whenever `search` changes. */
export function useResultList<Item>(search: unknown) {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);
  return {
    ref,
    ...useDeferredOverscan(search),
    maintainVisibleContentPosition: NO_ANCHOR,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}
