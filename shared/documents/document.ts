import type { Costing } from '../bar/figures';
import type { Format } from '../bar/format';
import { type Content, html } from './html';
import { STYLESHEET } from './stylesheet';

/** What every template is given. */
export interface PrintContext {
  costing: Costing;
  format: Format;
  printedOn: Date;
  /** Sheets get pinned up and handed to clients, so costs are left off unless asked for. */
  withCosts?: boolean;
}

export interface Printable {
  /** Also names the file. */
  title: string;
  html: string;
}

export function printable(title: string, body: Content): Printable {
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { title, html: page.toString() };
}
