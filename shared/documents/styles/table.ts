import { html } from '../html';

export const TABLE_STYLES = html`<style>
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4pt 0 4pt 14pt;
    line-height: 1.3;
    border-bottom: 0.75pt solid var(--rim);
    text-align: left;
    vertical-align: baseline;
  }
  th {
    font-weight: 400;
    white-space: nowrap;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  td.name {
    color: var(--stout);
    font:
      500 11.5pt/1.3 'PlusJakartaSans-Medium',
      var(--fallback);
  }
  .name small {
    display: inline-block;
  }
  .name span {
    margin-right: 4pt;
  }
  .amount,
  .figure {
    width: 15%;
    white-space: nowrap;
  }
  .figure,
  .amount:not(:first-child) {
    text-align: right;
  }
  td.amount {
    color: var(--bitters);
    font-size: 11.5pt;
  }
  th.amount {
    font-family: inherit;
    font-weight: 400;
  }
  .water .name,
  .water .amount {
    color: var(--tonic);
  }
  .total td {
    border-top: 1.5pt solid var(--stout);
    border-bottom: 0;
    color: var(--stout);
    font-family: inherit;
    font-weight: inherit;
  }
</style>`;
