import { html } from './html';

/**
 * The app's light colours and type, for paper. Rules do the work of fills, which
 * spares ink and survives a printer that drops backgrounds. The device supplies
 * the font files and the paper size.
 */
export const STYLESHEET = html`<style>
  :root {
    --stout: #1e1613;
    --oak: #43362f;
    --smoke: #6e625a;
    --rim: #e5ddd2;
    --bitters: #a8382b;
    --mint: #3f6b4a;
    --amber: #82590a;
    --tonic: #2f6685;
    --fallback: system-ui, 'Helvetica Neue', Roboto, sans-serif;
  }
  @page {
    margin: 16mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    /* Paper is not a whole number of pixels wide, so a border at its edge is clipped. */
    padding: 0 1.5pt;
    color: var(--oak);
    font:
      400 10.5pt/1.5 'PlusJakartaSans-Regular',
      var(--fallback);
    font-variant-ligatures: none;
    word-spacing: 0.08em;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1,
  h2,
  .figures b {
    color: var(--stout);
    font-family: 'Fraunces-Bold', Georgia, serif;
    font-weight: 700;
    line-height: 1.2;
    word-spacing: normal;
  }
  strong,
  .amount,
  .kind,
  .total {
    font-family: 'PlusJakartaSans-SemiBold', var(--fallback);
    font-weight: 600;
  }
  h1 {
    font-size: 30pt;
  }
  h2 {
    font-size: 14pt;
    margin: 15pt 0 3pt;
    break-after: avoid;
  }
  small,
  .note,
  .masthead,
  th {
    color: var(--smoke);
    font-size: 9pt;
  }
  small {
    display: block;
    font-family: 'PlusJakartaSans-Regular', var(--fallback);
    font-weight: 400;
  }
  article,
  tr,
  .figures,
  .blanks {
    break-inside: avoid;
  }
  .page + .page {
    /* The older name, which every phone’s web view honours in print. */
    page-break-before: always;
  }
  .cover {
    padding-top: 150pt;
    font-size: 14pt;
  }
  .cover h1 {
    margin: 4pt 0 10pt;
    font-size: 44pt;
    line-height: 1.1;
  }
  .cover small {
    margin-top: 28pt;
  }
  .shelf {
    display: flex;
    margin-bottom: 20pt;
    border-bottom: 1.5pt solid var(--stout);
  }
  .shelf .glass {
    width: 92pt;
    height: 92pt;
  }
  .entry {
    display: flex;
    align-items: baseline;
    gap: 6pt;
    color: var(--stout);
    text-decoration: none;
    break-inside: avoid;
  }
  .leader {
    flex: 1 0 12pt;
    border-bottom: 0.75pt dotted var(--smoke);
  }
  nav .entry {
    padding: 2.5pt 0;
  }
  nav strong {
    color: var(--bitters);
    white-space: nowrap;
  }
  .masthead {
    display: flex;
    justify-content: space-between;
    padding-bottom: 6pt;
    border-bottom: 1.5pt solid var(--stout);
  }
  .kind {
    color: var(--bitters);
  }
  .title {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16pt;
    margin: 8pt 0;
  }
  .title p {
    margin-top: 3pt;
    color: var(--smoke);
    font-size: 12pt;
  }
  .glass {
    flex: none;
    width: 62pt;
    height: 62pt;
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .figures {
    display: flex;
    padding: 8pt 0;
    border: 1pt solid var(--rim);
    border-radius: 12pt;
    text-align: center;
  }
  .figures div {
    flex: auto;
    padding: 0 8pt;
  }
  .figures div + div {
    border-left: 1pt solid var(--rim);
  }
  .figures b {
    font-size: 18pt;
  }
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
  .passage {
    margin-top: 14pt;
    padding-left: 88pt;
    font-size: 11pt;
  }
  .passage h2 {
    /* A float would come first in the PDF's reading order. */
    height: 0;
    margin: 0 0 0 -88pt;
    line-height: 16pt;
  }
  .prose {
    white-space: pre-wrap;
    orphans: 3;
    widows: 3;
  }
  .note {
    margin-top: 6pt;
  }
  .blanks {
    display: flex;
    gap: 18pt;
    padding-top: 28pt;
    break-before: avoid;
  }
  .blanks small {
    flex: 1;
    padding-top: 3pt;
    border-top: 0.75pt solid var(--smoke);
  }
  .amber {
    color: var(--amber);
  }
  .mint {
    color: var(--mint);
  }
</style>`;
