import { draftPrep, draftProduct } from '../../shared/records/drafts';
import { libraryOf } from '../../shared/records/library';
import { toFreeTextSource } from './ingredientSources';

const amaretto = draftProduct({
  name: 'Amaretto',
  currency: 'GBP',
  category: 'liqueur',
  abv: '28',
  price: '18',
  allergens: ['nuts'],
});

test('a product keeps only its name, strength and allergens', () => {
  expect(toFreeTextSource(amaretto, libraryOf([amaretto]))).toEqual({
    freeText: 'Amaretto',
    abv: '28',
    allergens: ['nuts'],
  });
});

test('a prep keeps the strength and allergens of its lines', () => {
  const cordial = draftPrep({
    name: 'Almond cordial',
    type: 'cordial',
    yieldMl: '200',
    containerMl: '200',
    lines: [
      {
        id: 'line',
        order: 0,
        amount: '100',
        unit: 'ml',
        pantryItemId: amaretto.id,
      },
    ],
  });
  expect(toFreeTextSource(cordial, libraryOf([amaretto, cordial]))).toEqual({
    freeText: 'Almond cordial',
    abv: '14',
    allergens: ['nuts'],
  });
});

test('an alcoholic solid of unknown strength has no free-text source', () => {
  const jelly = { ...amaretto, abv: null, sizeUnit: 'g' };
  expect(toFreeTextSource(jelly, libraryOf([jelly]))).toBeUndefined();
});
