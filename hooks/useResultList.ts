import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

const NO_ANCHOR = { disabled: true };
/** Every keystroke redraws the rows beyond the screen's edge too, so they are kept few. */
const DRAW_DISTANCE = 150;

/** Props for a FlashList of search results, which returns to the best match whenever `search` changes. */
export function useResultList<Item>(search: unknown) {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);
  return {
    ref,
    drawDistance: DRAW_DISTANCE,
    maintainVisibleContentPosition: NO_ANCHOR,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}
