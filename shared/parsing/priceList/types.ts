import type { Category, SizeUnit } from '../../records/enums';

/** A number is a workbook's numeric cell. An empty cell is `''`. */
export type Cell = string | number;
export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  rows: readonly Row[];
  /** Set for CSV whose lines differ in field count, as an unquoted comma causes. */
  hasUnevenCommas?: boolean;
  /** Each row's one-based number in the file. Set where a row of the file holds several products. */
  rowNumbers?: readonly number[];
}

export const COLUMN_FIELDS = [
  'name',
  'size',
  'price',
  'abv',
  'packCount',
  'category',
  'barcode',
  'unit',
  'brand',
  'currency',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The zero-based column index of each field. */
export type ColumnIndexes = Record<ColumnField, number | null>;

export type ListUnit = 'ml' | 'cl' | 'l' | 'oz' | 'g' | 'kg' | 'piece';

/** How a sheet is read. It is plain JSON, so it can be persisted. */
export interface Mapping {
  columns: ColumnIndexes;
  /** What the price column pays for. With `mixed`, a multipack is priced only if its row says which. */
  priceBasis: 'bottle' | 'pack' | 'mixed';
  /** The column of pack prices that is read where a row has no bottle price. */
  fallbackPriceColumn: number | null;
  /** The unit of a size that states none. */
  sizeUnit: ListUnit;
  /** 40% ABV is 80 as `proof`, 70 as `britishProof` and 0.4 as `fraction`. */
  strengthScale: 'abv' | 'proof' | 'britishProof' | 'fraction';
  /** Decides prices such as 1.234 and 1,234. */
  decimalSeparator: '.' | ',';
}

/** The user's corrections and answers. `suggestMapping` infers the rest. */
export type MappingOverrides = Partial<Omit<Mapping, 'columns'>> & {
  columns?: Partial<ColumnIndexes>;
};

export interface TableColumn {
  index: number;
  /** `''` if the column has none. */
  heading: string;
  normalizedHeading: string;
  /** The heading, or "Column C". */
  label: string;
  /** Non-empty cells, sampled evenly from the whole table. */
  samples: Cell[];
  /** The fraction of the sampled rows that fill this column. */
  filledShare: number;
}

export interface Table extends Sheet {
  headerRowIndex: number | null;
  columns: TableColumn[];
  /** Data rows, sampled evenly. */
  sampleRows: Row[];
  /** Equal for tables with the same headings, and null without a header. */
  signature: string | null;
}

export interface Question {
  id:
    | 'priceColumn'
    | 'priceBasis'
    | 'sizeUnit'
    | 'strengthScale'
    | 'decimalSeparator';
  text: string;
  options: QuestionOption[];
}

interface QuestionOption {
  label: string;
  /** Whether the current mapping uses this option. */
  isSelected: boolean;
  /** Apply with `mergeOverrides`. */
  overrides: MappingOverrides;
}

export interface Suggestion {
  mapping: Mapping;
  questions: Question[];
}

/** Figures are decimal strings, and null where the row does not state them. */
export interface PriceListProduct {
  /** One-based, as a spreadsheet shows it. Several products can share a row. */
  rowNumber: number;
  name: string;
  /** `size` when `sizeUnit` is ml. */
  bottleMl: string | null;
  size: string | null;
  sizeUnit: SizeUnit | null;
  /** The price of one bottle. */
  price: string | null;
  packCount: number | null;
  /** The price of `packCount` bottles, when the row is priced by the pack. */
  packPrice: string | null;
  /** An ISO 4217 code, when the list states one unambiguously. */
  currency: string | null;
  abv: string | null;
  /** From the category column or the section heading, not from `name`. */
  category: Category | null;
  barcode: string | null;
  /** For the user: cells that could not be read, and so gave null. */
  warnings: string[];
}

export interface SkippedRow {
  rowNumber: number;
  /** The row's cells, joined and truncated. */
  text: string;
  /** For the user. */
  reason: string;
}

export interface Conversion {
  products: PriceListProduct[];
  skippedRows: SkippedRow[];
}
