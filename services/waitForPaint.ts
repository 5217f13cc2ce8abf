/** The first callback runs before the pending render is painted, and the second after it. */
export const waitForPaint = () =>
  new Promise<void>(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
