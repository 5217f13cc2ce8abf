import { html } from '../html';

export const BASE_STYLES = html`<style>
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
</style>`;
