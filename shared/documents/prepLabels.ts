import { addDays } from 'date-fns/addDays';
import { writtenDate } from '../bar/calendar';
import { prepFigures } from '../bar/figures';
import type { PrepBatch } from '../bar/scaling';
import type { Prep } from '../records/types';
import type { PrintContext } from './document';
import { html } from './html';
import { note, section } from './parts';
import { lastFillMl } from './prepWording';
import { allergenNote, dotted } from './wording';

const MOST_LABELS = 60;
const LABELS_ACROSS = 2;

const LABEL_STYLES = html`<style>
  .label-row {
    display: flex;
    gap: 8pt;
    padding-top: 8pt;
    break-inside: avoid;
  }
  .container-label {
    width: calc(50% - 4pt);
    padding: 8pt 12pt;
    border: 0.75pt dashed var(--smoke);
    border-radius: 8pt;
  }
  .container-label h2 {
    margin: 0;
  }
  .label-dates {
    display: flex;
    gap: 12pt;
    margin-top: 4pt;
  }
  .label-dates div {
    flex: 1;
  }
  .label-dates strong {
    display: block;
    min-height: 16pt;
  }
  .label-dates strong:empty {
    border-bottom: 0.75pt solid var(--smoke);
  }
</style>`;

/** A date that isn't known is a ruled space. */
function labelDates({ shelfLifeDays }: Prep, madeOn: Date | null, tag: string) {
  const date = (title: string, days: number | null) => {
    const written =
      madeOn && days !== null && writtenDate(addDays(madeOn, days), tag);
    return html`<div><small>${title}</small> <strong>${written}</strong></div>`;
  };
  return html`<div class="label-dates">
    ${date('Made on', 0)} ${date('Use by', shelfLifeDays)}
  </div>`;
}

export function containerLabels(
  prep: Prep,
  batch: PrepBatch,
  madeOn: Date | null,
  { costing, format }: PrintContext,
) {
  const { containers } = batch;
  const { strength, allergens } = prepFigures(prep, costing);
  const count = Math.min(containers, MOST_LABELS);
  const numbered = count === containers;
  const abv =
    (!strength.alcoholFree || strength.trace) &&
    strength.abv &&
    `${format.abv(strength)} ABV`;
  const dates = labelDates(prep, madeOn, format.tag);
  const labels = Array.from({ length: count }, (_, index) => {
    const contents = dotted(
      numbered && `${format.number(index + 1)} of ${format.number(count)}`,
      format.volume(
        index === containers - 1 ? lastFillMl(prep, batch) : prep.containerMl,
      ),
      abv,
    );
    return html`<div class="container-label">
      <h2>${prep.name}</h2>
      <small>${contents}</small>
      ${allergens.length > 0 && html`<strong>${allergenNote(allergens)}</strong>`}
      ${dates}
    </div>`;
  });
  return section('Container labels', [
    LABEL_STYLES,
    !numbered &&
      note(
        `These are ${format.number(count)} labels for ${format.count(containers, 'container')}. Print more copies for the rest.`,
      ),
    labels.map(
      (_, index) =>
        index % LABELS_ACROSS === 0 &&
        html`<div class="label-row">
          ${labels.slice(index, index + LABELS_ACROSS)}
        </div>`,
    ),
  ]);
}
