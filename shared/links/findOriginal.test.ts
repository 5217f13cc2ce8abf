import { line, recipe } from '../../test/support/barRecords';
import { libraryOf } from '../records/library';
import { findOriginal } from './findOriginal';
import { publishContent } from './publishContent';

const original = recipe([line(50, 'Gin')]);
const content = publishContent(original, libraryOf([original]), () => true);

test('finds the published record in the sender’s library', () => {
  expect(findOriginal(content, libraryOf([original]))).toBe(original);
});

test('ignores another record with the same name', () => {
  const library = libraryOf([{ ...original, id: 'other' }]);
  expect(findOriginal(content, library)).toBeUndefined();
});
