import { html } from '../html';

export const HEADER_STYLES = html`<style>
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
</style>`;
