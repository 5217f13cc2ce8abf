import { html } from '../html';

export const BOOK_STYLES = html`<style>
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
</style>`;
