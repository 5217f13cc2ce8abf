import fc from 'fast-check';
import { safeFileName } from './fileName';

test.each([
  ['Piña Colada spec', 'Piña Colada spec.pdf'],
  ['Negroni.PDF', 'Negroni.pdf'],
  ['50/50 Martini: "wet"?', '50 50 Martini wet.pdf'],
  ['../../Corpse Reviver #2', 'Corpse Reviver #2.pdf'],
  ['梅酒\nサワー 🍋', '梅酒 サワー 🍋.pdf'],
  ['Sour\u202e\ud83c', 'Sour.pdf'],
  [' ... ', 'Pourbook.pdf'],
  ['🍸'.repeat(100), `${'🍸'.repeat(60)}.pdf`],
])('%j is saved as %j', (text, name) => {
  expect(safeFileName(text, 'pdf')).toBe(name);
});

test('any text gives one visible file name that fits', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', size: 'medium' }),
      fc.string(),
      (wide, ascii) => {
        const name = safeFileName(ascii + wide, 'pdf');
        expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      },
    ),
  );
});
