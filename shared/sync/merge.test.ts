import fc from 'fast-check';
import { draftLine, draftRecipe } from '../records/drafts';
import { add, change } from '../records/edits';
import { applyEdit } from './applyEdit';
import { makeStamp } from './clock';
import { mergeChange } from './merge';

const LINES = [...'abcd'].map(id =>
  draftLine({ id, freeText: id, amount: '30', unit: 'ml' }),
);
const START = applyEdit(
  undefined,
  add(draftRecipe({ name: 'Start', lines: LINES.slice(0, 2) })),
  makeStamp(0, 0, 'start'),
).record;

const edit = fc.record(
  {
    name: fc.constantFrom('One', 'Two'),
    deleted: fc.boolean(),
    lines: fc
      .tuple(fc.shuffledSubarray(LINES), fc.constantFrom('15', '30'))
      .map(([lines, amount]) => lines.map(line => ({ ...line, amount }))),
  },
  { requiredKeys: [] },
);

const editedOn = device =>
  fc
    .array(edit, { maxLength: 5 })
    .map(edits =>
      edits.reduce(
        (record, fields, time) =>
          applyEdit(
            record,
            change(record, fields),
            makeStamp(time + 1, 0, device),
          ).record,
        START,
      ),
    );

const merge = (base, record) =>
  mergeChange(base, { record, paths: { '*': 1 } });

test('versions merge to the same record in any order, any number of times', () => {
  fc.assert(
    fc.property(editedOn('a'), editedOn('b'), editedOn('c'), (a, b, c) => {
      const merged = merge(merge(a, b), c);
      expect(merge(b, merge(c, a))).toEqual(merged);
      expect(merge(c, merge(b, a))).toEqual(merged);
      expect(merge(merged, b)).toBe(merged);
    }),
  );
});
