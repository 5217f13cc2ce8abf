import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { CurrencyField } from '../../components/CurrencyField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { draftProductFromRow } from '../../shared/imports/productFields';
import {
  convertRows,
  mergeOverrides,
  suggestMapping,
} from '../../shared/parsing/priceList';
import type {
  MappingOverrides,
  Sheet,
} from '../../shared/parsing/priceList/types';
import { runTaskSync } from '../../shared/parsing/task';
import { ColumnPickers } from './ColumnPickers';
import { describeProduct, PriceAndSize } from './ProductFacts';
import type { OpenList } from './usePriceList';
import { useStepBack } from '../../hooks/useStepBack';

const PREVIEW_PRODUCT_COUNT = 3;
/** Bounds the work of a preview whose mapping gives no products. */
const PREVIEW_ROW_COUNT = 300;

interface Props {
  list: OpenList;
  onChange(list: OpenList): void;
  onSelectSheet(sheet: Sheet): void;
  onContinue(): void;
  onBack(): void;
}

export function ColumnsStep({
  list,
  onChange,
  onSelectSheet,
  onContinue,
  onBack,
}: Props) {
  useStepBack(onBack);
  const format = useFormat();
  const { title, sheets, table, overrides, currency } = list;
  const { mapping, questions } = useMemo(
    () => suggestMapping(table, overrides),
    [table, overrides],
  );
  const previewRows = useMemo(() => {
    const head = { ...table, rows: table.rows.slice(0, PREVIEW_ROW_COUNT) };
    return runTaskSync(convertRows(head, mapping, PREVIEW_PRODUCT_COUNT))
      .products;
  }, [table, mapping]);

  const applyOverrides = (changes: MappingOverrides) =>
    onChange({ ...list, overrides: mergeOverrides(overrides, changes) });
  const hasNames = mapping.columns.name !== null;
  const hasPrices = mapping.columns.price !== null;
  const needsCurrency =
    hasPrices && previewRows.some(row => row.currency === null);

  return (
    <Screen
      title="Check the columns"
      footer={
        <Button label="Continue" disabled={!hasNames} onPress={onContinue} />
      }
    >
      {sheets.length > 1 && (
        <ChipGroup label="Which sheet?">
          {sheets.map(sheet => (
            <Chip
              key={sheet.name}
              label={sheet.name}
              selected={sheet.name === table.name}
              onPress={() => onSelectSheet(sheet)}
            />
          ))}
        </ChipGroup>
      )}
      {questions.map(({ id, text, options }) => (
        <ChipGroup key={id} label={text}>
          {options.map((option, index) => (
            <Chip
              key={index}
              label={option.label}
              selected={option.isSelected}
              onPress={() => applyOverrides(option.overrides)}
            />
          ))}
        </ChipGroup>
      ))}
      {needsCurrency && (
        <CurrencyField
          label="Currency of the prices"
          value={currency}
          onChange={next => onChange({ ...list, currency: next })}
        />
      )}
      <Section title="Preview" note={title}>
        {previewRows.length === 0 ? (
          <Notice
            accent="amber"
            message="No products were found yet. Choose the column that holds their names."
          />
        ) : (
          <RowCard>
            {previewRows.map((row, index) => {
              const product = draftProductFromRow(row, currency);
              return (
                <Row
                  key={index}
                  title={product.name}
                  detail={describeProduct(product, format)}
                  trailing={<PriceAndSize product={product} />}
                />
              );
            })}
          </RowCard>
        )}
      </Section>
      <Section title="Columns" note="Tap one to change where it is read from.">
        <ColumnPickers
          columns={table.columns}
          indexes={mapping.columns}
          onChange={columns => applyOverrides({ columns })}
        />
      </Section>
    </Screen>
  );
}
