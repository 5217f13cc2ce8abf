import { html } from '../html';

export const TEXT_STYLES = html`<style>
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
