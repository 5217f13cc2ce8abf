import fc from 'fast-check';
import { recipeDraftSchema } from '../../review/recipeDraft';
import { createPastedDraft } from './createPastedDraft';
import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from './parseRecipeText';

test('any text gives valid drafts or a refusal', () => {
  const tokens = fc.constantFrom(
    ...'0129½⁄/.,;:-()[]|*#%\t\n\n\n   \0\ud83cﷺ',
    ...[
      '999999999999',
      ' ml ',
      ' oz',
      ' dl ',
      ' parts ',
      'gin',
      'top ',
      'half ',
      ' and ',
      'Garnish',
      'Serves ',
      'Method',
      'https://',
      'juice of ',
    ],
  );
  fc.assert(
    fc.property(fc.array(tokens, { maxLength: 80, size: 'max' }), parts => {
      const parsed = parseRecipeText(parts.join(''));
      for (const recipe of parsed.ok ? parsed.value : []) {
        const draft = createPastedDraft(recipe, { amount: '30', unit: 'ml' });
        expect(recipeDraftSchema.safeParse(draft).error).toBeUndefined();
      }
    }),
    { numRuns: 500, seed: 7 },
  );
});

test.each(['1', '1 ', '1/', '1,', '(', '[', '_', '1 ml gin', '1 ml, ', '1\n'])(
  'terminates on %j repeated to the length limit',
  token => {
    const text = `a${token.repeat((MAX_RECIPE_TEXT_LENGTH - 2) / token.length)}z`;
    expect(parseRecipeText(text).ok).toBe(false);
  },
);

test('no line is dropped, in any order of lines and headings', () => {
  const templates = fc.constantFrom(
    ...[
      '',
      'Ingredients',
      'Method',
      'Garnish',
      'Glass',
      'Serves',
      'Source',
      '2 oz',
    ],
    ...[
      '$',
      '# $',
      '20 ml $',
      '2 $',
      'Top with $',
      'Shake $.',
      'Glass: $',
      'Name: $',
      'Serves: $',
      'Ingredients: $',
      'https://bar.example/$',
    ],
  );
  fc.assert(
    fc.property(fc.array(templates, { maxLength: 15, size: 'max' }), lines => {
      const text = lines
        .map((line, index) => line.replace('$', `Marker${index}z`))
        .join('\n');
      const output = JSON.stringify(parseRecipeText(`5 ml gin\n${text}`));
      for (const marker of text.match(/Marker\d+z/g) ?? []) {
        expect(output).toContain(marker);
      }
    }),
    { numRuns: 300, seed: 7 },
  );
});
