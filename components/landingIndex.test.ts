import { landingIndex } from './landingIndex';

test.each([
  [0, 0, 0],
  [0, 59, 0],
  [0, 61, 1],
  [0, 141, 2],
  [0, 9000, 3],
  [3, -21, 2],
  [3, -99, 2],
  [3, -101, 1],
  [1, -9000, 0],
])('row %d dragged %d px lands at %d', (from, by, to) => {
  expect(landingIndex([60, 120, 40, 60], from, by)).toBe(to);
});
