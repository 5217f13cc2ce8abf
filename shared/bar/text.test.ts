import { truncateText } from './text';

test('text at the limit is unchanged', () => {
  expect(truncateText('Negroni', 7)).toBe('Negroni');
});

test('the ellipsis counts towards the limit', () => {
  expect(truncateText('Negroni', 6)).toBe('Negro…');
});

test('a surrogate pair at the limit is dropped whole', () => {
  expect(truncateText('Gin 🍸 Martini', 6)).toBe('Gin …');
});
