import { useState } from 'react';

const OVERSCAN_PX = 250;

/** List props that render no rows beyond the viewport until it scrolls. A new `resetKey` starts over. */
export function useDeferredOverscan(resetKey?: unknown) {
  const [lastScroll, setLastScroll] = useState<{ resetKey: unknown }>();
  const hasScrolled =
    lastScroll !== undefined && lastScroll.resetKey === resetKey;
  return {
    drawDistance: hasScrolled ? OVERSCAN_PX : 0,
    onScroll: hasScrolled ? undefined : () => setLastScroll({ resetKey }),
  };
}
