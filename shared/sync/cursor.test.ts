import fc from 'fast-check';
import {
  addRange,
  getPosition,
  parseCursor,
  replaceCursor,
  serializeCursor,
} from './cursor';

const COUNTERS = new Map([['space', 100]]);
const parseTestCursor = text => parseCursor(text, 'epoch', COUNTERS);

test('the position is the end of the contiguous prefix, whatever order ranges arrive in', () => {
  const range = fc.tuple(fc.nat(20), fc.nat(5));
  fc.assert(
    fc.property(fc.array(range), ranges => {
      const cursor = ranges
        .map(([start, length]) => ({
          spaceKey: 'space',
          start,
          end: start + length,
        }))
        .reduce(addRange, parseTestCursor(''));
      const isHeld = sequence =>
        ranges.some(
          ([start, length]) => start < sequence && sequence <= start + length,
        );
      let expected = 0;
      while (isHeld(expected + 1)) {
        expected++;
      }
      expect(
        getPosition(parseTestCursor(serializeCursor(cursor)), 'space'),
      ).toBe(expected);
    }),
  );
});

test('the cursors of concurrent pushes add up', () => {
  const afterFirst = replaceCursor('epoch', 'epoch', 'epoch~space.10.20');
  const afterSecond = replaceCursor(afterFirst, 'epoch', 'epoch~space.0.10');
  expect(getPosition(parseTestCursor(afterSecond), 'space')).toBe(20);
});

test('a space outside the counters is ignored', () => {
  expect(parseTestCursor('epoch~other.0.500').ranges).toEqual([]);
});

test.each(['older~space.0.1', 'epoch~space.0.101'])(
  '%s signals a restored database',
  text => {
    expect(parseTestCursor(text)).toBeNull();
  },
);
