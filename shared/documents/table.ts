import { type Content, html } from './html';

export interface Column {
  title: string;
  /** A name takes the spare width, and an amount is what to measure. */
  look: 'name' | 'amount' | 'figure';
  /** Leaves the column's cells out of the document altogether. */
  omitted?: boolean;
}

export interface TableRow {
  /** One for each column, omitted ones included. */
  cells: Content[];
  look?: 'water' | 'total';
}

export function table(
  columns: Column[],
  rows: (TableRow | false | undefined)[],
) {
  const across = (cell: (column: Column, index: number) => Content) =>
    columns.map((column, index) => !column.omitted && cell(column, index));
  const titles = across(
    ({ look, title }) => html`<th class="${look}">${title}</th>`,
  );
  const cellsOf = ({ cells }: TableRow) =>
    across(({ look }, index) => html`<td class="${look}">${cells[index]}</td>`);
  const body = rows.map(
    row =>
      row &&
      html`<tr class="${row.look}">
        ${cellsOf(row)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${titles}
      </tr>
    </thead>
    <tbody>
      ${body}
    </tbody>
  </table>`;
}

/** A cell's text, followed by a smaller remark. */
export const withDetail = (text: string, detail: Content): Content =>
  detail ? html`<span>${text}</span> <small>${detail}</small>` : text;
