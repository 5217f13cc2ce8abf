import { listPriceColumns } from './columns';
import { classifyHeading } from './headings';
import type { ColumnIndexes, Mapping, Question, Table } from './types';

export type Setting = Exclude<Question['id'], 'priceColumn'>;

const SETTING_QUESTIONS: {
  [Key in Setting]: { text: string; options: [Mapping[Key], string][] };
} = {
  priceBasis: {
    text: 'Is each price for one bottle or the whole case?',
    options: [
      ['bottle', 'One bottle'],
      ['pack', 'The whole case'],
      ['mixed', 'Some of each'],
    ],
  },
  sizeUnit: {
    text: 'What unit are the sizes in?',
    options: [
      ['ml', 'ml'],
      ['cl', 'cl'],
      ['l', 'Litres'],
      ['oz', 'oz'],
    ],
  },
  strengthScale: {
    text: 'How does this list write a strength of 40% ABV?',
    options: [
      ['abv', '40'],
      ['proof', '80 (US proof)'],
      ['britishProof', '70 (British proof)'],
      ['fraction', '0.4'],
    ],
  },
  decimalSeparator: {
    text: 'Which mark comes before the decimals in these prices?',
    options: [
      ['.', 'A point: 1,234.50'],
      [',', 'A comma: 1.234,50'],
    ],
  },
};

export function createSettingQuestion(id: Setting, mapping: Mapping): Question {
  const { text, options } = SETTING_QUESTIONS[id];
  return {
    id,
    text,
    options: options.map(([value, label]) => ({
      label,
      isSelected: mapping[id] === value,
      overrides: { [id]: value },
    })),
  };
}

/** Returns null unless several columns could be the price. */
export function createPriceColumnQuestion(
  table: Table,
  columns: ColumnIndexes,
): Question | null {
  const candidates = listPriceColumns(table, columns).filter(
    column => column.samples.length > 0,
  );
  const labelledCandidates = candidates.filter(column =>
    classifyHeading(column.normalizedHeading),
  );
  const choices =
    labelledCandidates.length > 0 ? labelledCandidates : candidates;
  if (choices.length < 2) {
    return null;
  }
  return {
    id: 'priceColumn',
    text: 'Which price do you pay?',
    options: choices.map(({ index, label }) => ({
      label,
      isSelected: index === columns.price,
      overrides: { columns: { price: index } },
    })),
  };
}
