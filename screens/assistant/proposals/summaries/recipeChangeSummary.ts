import {
  type LineFigures,
  recipeFigures,
} from '../../../../shared/bar/figures';
import type { Format } from '../../../../shared/bar/format';
import { dotted, lineCost } from '../../../../shared/documents/wording';
import type { Recipe } from '../../../../shared/records/types';
import {
  buildCostRow,
  buildLineRow,
  buildRecipeSection,
  buildStrengthRow,
} from './specSummaries';
import {
  type ProposalSummary,
  type SummaryContext,
  type SummaryRow,
  getRecordCosting,
  hasChanged,
} from './summary';

type Lines = readonly LineFigures[];

function diffFields(before: Recipe, after: Recipe, format: Format) {
  const compareField = (
    label: string,
    getValue: (recipe: Recipe) => string,
  ): SummaryRow => ({
    label,
    before: getValue(before) || 'None',
    after: getValue(after) || 'None',
  });
  const textRows = [
    compareField('Name', recipe => recipe.name),
    compareField('Method', recipe => recipe.method),
    compareField('Glass', recipe => recipe.glass),
    compareField('Garnish', recipe => recipe.garnish),
    compareField('Tags', recipe => recipe.tags.join(', ')),
  ];
  return [
    compareField('Dilution', recipe => format.percent(recipe.dilutionPct)),
    compareField('Serves', recipe => format.number(recipe.serves)),
    ...textRows.map(row => ({ ...row, isText: true })),
  ].filter(hasChanged);
}

const findLine = (lines: Lines, { line }: LineFigures) =>
  lines.find(candidate => candidate.line.id === line.id);

function diffLinesById(before: Lines, after: Lines, format: Format) {
  const removedRows = before
    .filter(line => !findLine(after, line))
    .map(({ name, line }): SummaryRow => ({
      label: name,
      detail: 'Removed',
      before: format.amount(line),
    }));
  const otherRows = after.flatMap((line): SummaryRow[] => {
    const row = buildLineRow(line, format);
    const previousLine = findLine(before, line);
    if (!previousLine) {
      return [{ ...row, detail: dotted('Added', row.detail) }];
    }
    const previousRow = buildLineRow(previousLine, format);
    const changedRow = { ...row, before: previousRow.after };
    if (previousRow.detail !== row.detail) {
      return [
        { ...changedRow, detail: `${previousRow.detail} → ${row.detail}` },
      ];
    }
    return hasChanged(changedRow) ? [changedRow] : [];
  });
  return [...removedRows, ...otherRows];
}

function diffLineOrder(before: Lines, after: Lines): SummaryRow[] {
  const listCommonNames = (lines: Lines, otherLines: Lines) =>
    lines
      .filter(line => findLine(otherLines, line))
      .map(line => line.name)
      .join(', ');
  const row = {
    label: 'Order',
    before: listCommonNames(before, after),
    after: listCommonNames(after, before),
    isText: true,
  };
  return hasChanged(row) ? [row] : [];
}

export function summarizeRecipeChange(
  before: Recipe,
  after: Recipe,
  context: SummaryContext,
): ProposalSummary {
  const { format } = context;
  const costing = getRecordCosting(after, context);
  const previous = recipeFigures(before, costing);
  const next = recipeFigures(after, costing);
  const rows = [
    ...diffLinesById(previous.lines, next.lines, format),
    ...diffLineOrder(previous.lines, next.lines),
    ...diffFields(before, after, format),
  ];
  const totals = [
    {
      ...buildStrengthRow(next.strength, format),
      before: format.abv(previous.strength),
    },
  ];
  if (costing.canSeeCosts) {
    totals.push({
      ...buildCostRow('Cost per serve', next.costPerServe, format),
      before: lineCost(previous.costPerServe, format),
    });
  }
  return {
    name: before.name,
    rows,
    totals,
    buildSections: () => [
      { title: 'What changes', rows: [...rows, ...totals] },
      buildRecipeSection(after, context),
    ],
  };
}
