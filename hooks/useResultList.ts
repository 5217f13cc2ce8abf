import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

const NO_ANCHOR = { disabled: true };
const DRAW_AHEAD = 250;

/** Props for a FlashList of search results, which returns to the best match whenever `search` changes. */
export function useResultList<Item>(search: unknown) {
  const ref = useRef<FlashListRef<Item>>(null);
  // Each keystroke redraws every row, so none is drawn past the screen's edge until the list scrolls.
  const [scrolled, setScrolled] = useState<{ search: unknown }>();
  const scrolling = scrolled !== undefined && scrolled.search === search;
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);
  return {
    ref,
    drawDistance: scrolling ? DRAW_AHEAD : 0,
    onScroll: scrolling ? undefined : () => setScrolled({ search }),
    maintainVisibleContentPosition: NO_ANCHOR,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}
