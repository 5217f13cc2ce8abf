import { html } from '../../../../shared/documents/html';

export const SHARE_STYLES = html`<style>
  small {
    display: block;
    color: var(--smoke);
    font-size: 0.8125rem;
    font-weight: 400;
  }
  .hero {
    display: flex;
    gap: 16px;
    align-items: center;
    margin-bottom: 4px;
  }
  .subtitle {
    margin-top: 4px;
    color: var(--smoke);
  }
  .back {
    margin-top: -12px;
    padding: 11px 0;
    color: var(--bitters);
    font-weight: 600;
  }
  .card {
    display: grid;
    gap: 8px;
    padding: 16px;
    border: 1px solid var(--rim);
    border-radius: 20px;
    background: var(--card);
  }
  .figures {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    text-align: center;
  }
  .figures b {
    color: var(--stout);
    font:
      700 1.625rem/1.2 Fraunces,
      Georgia,
      serif;
  }
  .figures div + div {
    border-left: 1px solid var(--rim);
  }
  .amber {
    color: var(--amber);
  }
  .note {
    color: var(--smoke);
    font-size: 0.875rem;
  }
  .error {
    color: var(--cherry);
    font-size: 0.875rem;
  }
  .prose {
    white-space: pre-line;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  table:only-child,
  ul {
    margin: -10px 0;
    list-style: none;
  }
  tr + tr,
  li + li {
    border-top: 1px solid var(--rim);
  }
  td,
  th {
    padding: 11px 0;
    text-align: left;
    vertical-align: baseline;
  }
  th,
  strong {
    color: var(--stout);
    font-weight: 600;
  }
  td {
    width: 6rem;
    padding-right: 12px;
    color: var(--bitters);
    font:
      700 1.25rem Fraunces,
      Georgia,
      serif;
    white-space: nowrap;
  }
  .water td {
    color: var(--tonic);
  }
  li a {
    display: flex;
    gap: 12px;
    align-items: center;
    padding: 10px 0;
  }
  li div {
    flex: 1;
  }
  li .glass {
    width: 52px;
    stroke-width: 1.35;
  }
  form {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    align-items: end;
  }
  label small {
    margin-bottom: 4px;
  }
  input,
  button,
  nav a {
    min-width: 44px;
    height: 44px;
    border: 0;
    border-radius: 999px;
    font: inherit;
    font-weight: 600;
    line-height: 44px;
    text-align: center;
  }
  input {
    width: 5.5rem;
    border: 1px solid var(--rim);
    border-radius: 14px;
    background: var(--card);
    color: var(--stout);
  }
  button {
    padding: 0 20px;
    background: var(--bitters-tint);
    color: var(--bitters);
    cursor: pointer;
  }
  nav {
    display: flex;
    margin-left: auto;
    border-radius: 999px;
    background: var(--well);
  }
  nav a {
    padding: 0 18px;
  }
  nav [aria-current='true'] {
    background: var(--stout);
    color: var(--paper);
  }
</style>`;
