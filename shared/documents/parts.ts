import { writtenDate } from '../bar/calendar';
import type { Cost } from '../bar/money';
import type { Allergen } from '../records/enums';
import type { PrintContext } from './document';
import { type Content, html } from './html';
import { COST_BASIS, type Headline, allergenNote, costNote } from './wording';

interface Heading {
  /** Such as "Spec sheet". */
  kind: string;
  title: string;
  subtitle: string;
  picture?: Content;
}

export function heading(
  { kind, title, subtitle, picture }: Heading,
  { format, printedOn }: PrintContext,
) {
  const date = writtenDate(printedOn, format.tag);
  return html`<header>
    <div class="masthead">
      <span class="kind">${kind}</span> <span>${date}</span>
    </div>
    <div class="title">
      <div>
        <h1>${title}</h1>
        <p>${subtitle}</p>
      </div>
      ${picture}
    </div>
  </header>`;
}

/** A title page. Set it first in `pages`. */
export const cover = (
  { kind, title, subtitle, picture }: Heading,
  { format, printedOn }: PrintContext,
) =>
  html`<header class="cover">
    <div class="shelf">${picture}</div>
    <p class="kind">${kind}</p>
    <h1>${title}</h1>
    <p>${subtitle}</p>
    <small>Printed ${writtenDate(printedOn, format.tag)}</small>
  </header>`;

/** Starts each part on a new page, and leaves out those with no content. */
export const pages = (parts: readonly Content[]) =>
  parts.map(part => part && html`<div class="page">${part}</div>`);

const headline = ({ value, label, accent }: Headline) =>
  html`<div><b>${value}</b> <small class="${accent}">${label}</small></div>`;

export const headlines = (figures: (Headline | false | undefined)[]) =>
  html`<div class="figures">
    ${figures.map(figure => figure && headline(figure))}
  </div>`;

/** Left out when it has no content. */
export const section = (title: string, content: Content) =>
  content &&
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

/** A section of running text, with its title in the margin. */
export const passage = (title: string, content: Content) =>
  content &&
  html`<div class="passage">
    ${section(title, html`<div>${content}</div>`)}
  </div>`;

/** Keeps the line breaks that were typed. */
export const prose = (text: string) =>
  text.trim() && html`<p class="prose">${text.trim()}</p>`;

export const note = (text: string | null | undefined) =>
  text && html`<p class="note">${text}</p>`;

export const costNotes = (cost: Cost) =>
  note(`${costNote(cost)} ${COST_BASIS}`);

export const allergenSection = (allergens: readonly Allergen[]) =>
  passage(
    'Allergens',
    allergens.length > 0
      ? html`<strong>${allergenNote(allergens)}</strong>`
      : allergenNote(allergens),
  );

/** Ruled spaces to fill in by hand. */
export const blanks = (...labels: string[]) =>
  html`<div class="blanks">
    ${labels.map(label => html`<small>${label}</small>`)}
  </div>`;
