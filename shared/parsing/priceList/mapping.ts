import { suggestColumns } from './columns';
import {
  inferDecimalSeparator,
  inferSizeUnit,
  inferStrengthScale,
} from './inference';
import { findFallbackPriceColumn, inferPriceBasis } from './priceBasis';
import {
  type Setting,
  createPriceColumnQuestion,
  createSettingQuestion,
} from './questions';
import type { ColumnField, MappingOverrides, Suggestion, Table } from './types';

/** Each setting, with the field whose column it describes. */
const SETTINGS: [Setting, ColumnField][] = [
  ['priceBasis', 'price'],
  ['decimalSeparator', 'price'],
  ['sizeUnit', 'size'],
  ['strengthScale', 'abv'],
];

/** Infers whatever `overrides` omits. A question stays listed once it is answered. */
export function suggestMapping(
  table: Table,
  overrides: MappingOverrides = {},
): Suggestion {
  const columns = suggestColumns(table, overrides.columns);
  const sizeUnit = inferSizeUnit(table, columns);
  const strengthScale = inferStrengthScale(table, columns);
  const decimalSeparator = inferDecimalSeparator(table, columns);
  const partialMapping = {
    columns,
    sizeUnit: overrides.sizeUnit ?? sizeUnit.value,
    strengthScale: overrides.strengthScale ?? strengthScale.value,
    decimalSeparator: overrides.decimalSeparator ?? decimalSeparator.value,
  };
  const priceBasis = inferPriceBasis(table, partialMapping);
  const mapping = {
    ...partialMapping,
    priceBasis: overrides.priceBasis ?? priceBasis.value,
    fallbackPriceColumn: findFallbackPriceColumn(table, columns),
  };

  const inferences = { priceBasis, decimalSeparator, sizeUnit, strengthScale };
  const questions = [
    createPriceColumnQuestion(table, columns),
    ...SETTINGS.map(([setting]) =>
      inferences[setting].isCertain
        ? null
        : createSettingQuestion(setting, mapping),
    ),
  ].filter(question => question !== null);
  return { mapping, questions };
}

/** Applies `changes`, and drops earlier answers about any column that they replace. */
export function mergeOverrides(
  current: MappingOverrides,
  changes: MappingOverrides,
): MappingOverrides {
  const columns = { ...current.columns, ...changes.columns };
  const retained = { ...current };
  for (const [setting, field] of SETTINGS) {
    if (columns[field] !== current.columns?.[field]) {
      delete retained[setting];
    }
  }
  return { ...retained, ...changes, columns };
}
