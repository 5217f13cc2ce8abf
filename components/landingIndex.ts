/** Where a row dragged `by` pixels lands: it passes each neighbour on covering half of it. */
export function landingIndex(
  heights: readonly number[],
  from: number,
  by: number,
): number {
  const step = by < 0 ? -1 : 1;
  let left = Math.abs(by);
  for (let index = from; ; index += step) {
    const neighbour = heights[index + step];
    if (neighbour === undefined || left <= neighbour / 2) {
      return index;
    }
    left -= neighbour;
  }
}
