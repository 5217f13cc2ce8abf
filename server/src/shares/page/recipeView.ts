import {
  type Costing,
  type LineFigures,
  prepFigures,
  recipeFigures,
} from '../../../../shared/bar/figures';
import type { Format } from '../../../../shared/bar/format';
import { prepsNamedBy, prepsWithin } from '../../../../shared/bar/nesting';
import { type Batch, scaleRecipe } from '../../../../shared/bar/scaling';
import type { Quantity } from '../../../../shared/bar/units';
import { type Content, html } from '../../../../shared/documents/html';
import { note, prose } from '../../../../shared/documents/parts';
import { prepSubtitle } from '../../../../shared/documents/prepWording';
import {
  allergenNote,
  describeBatchWater,
  dotted,
  type Headline,
  pourNote,
  strengthHeadline,
  strengthNote,
  totalNote,
  volumeHeadline,
  yieldNote,
} from '../../../../shared/documents/wording';
import { glassPicture } from '../../../../shared/documents/recipeHeading';
import type { Prep, Recipe } from '../../../../shared/records/types';
import type { PageQuery } from './pageQuery';
import { renderScaleForm } from './scaleForm';

export interface PageContext {
  costing: Costing;
  format: Format;
  query: PageQuery;
}

const renderCard = (content: Content) =>
  html`<div class="card">${content}</div>`;

const renderSection = (title: string, content: Content) =>
  content &&
  html`<h2>${title}</h2>
    ${content}`;

const renderTable = (rows: Content) =>
  html`<table>
    ${rows}
  </table>`;

const renderHeadline = ({ value, label, accent }: Headline) =>
  html`<div><b>${value}</b><small class="${accent}">${label}</small></div>`;

const renderRow = (
  amount: string,
  name: string,
  detail: string,
  className?: string,
) =>
  html`<tr class="${className}">
    <td>${amount}</td>
    <th scope="row">${name}<small>${detail}</small></th>
  </tr>`;

const renderLine = (
  { name, line, prep, strength }: LineFigures,
  quantity: Quantity,
  format: Format,
) =>
  renderRow(
    format.amount(quantity),
    name,
    dotted(
      strength.abv?.gt(0) && `${format.abv(strength)} ABV`,
      prep && 'House prep',
      line.atService && 'Add at service',
      format.asVolume(quantity),
    ),
  );

const renderLines = (lines: readonly LineFigures[], format: Format) =>
  lines.length > 0
    ? renderTable(lines.map(row => renderLine(row, row.line, format)))
    : note('No ingredients yet.');

const renderBatch = (batch: Batch, format: Format) => [
  renderCard(
    renderTable([
      batch.lines.map(row => renderLine(row, row.quantity, format)),
      batch.waterMl.gt(0) &&
        renderRow(
          format.volume(batch.waterMl),
          'Water',
          `${format.percent(batch.dilutionPct)} dilution`,
          'water',
        ),
      renderRow(
        format.volume(batch.batchMl),
        'In the batch',
        totalNote(batch, format),
      ),
    ]),
  ),
  prose(pourNote(batch, format)),
  batch.atService.length > 0 &&
    renderCard(
      renderTable(
        batch.atService.map(row => renderLine(row, row.perServe, format)),
      ),
    ),
];

const renderPrep = (prep: Prep, { costing, format }: PageContext) =>
  renderCard([
    html`<div>
      <h3>${prep.name}</h3>
      <small
        >${dotted(prepSubtitle(prep, format), `Makes ${format.volume(prep.yieldMl)}`)}</small
      >
    </div>`,
    renderLines(prepFigures(prep, costing).lines, format),
    prose(prep.method),
  ]);

export function renderRecipe(recipe: Recipe, context: PageContext): Content {
  const { costing, format, query } = context;
  const { library } = costing;
  const figures = recipeFigures(recipe, costing);
  const serves = query.serves ?? recipe.serves;
  const batch =
    serves !== recipe.serves &&
    scaleRecipe(recipe, { mode: 'serves', serves }, costing);
  const preps = prepsWithin(
    prepsNamedBy(recipe.lines, library.prep),
    library.prep,
  );
  return [
    html`<div class="hero">
      ${glassPicture(recipe, library)}
      <div>
        <h1>${recipe.name}</h1>
        <p class="subtitle">${dotted(recipe.glass, recipe.garnish)}</p>
      </div>
    </div>`,
    html`<div class="card figures">
      ${renderHeadline(strengthHeadline(figures.strength, format))}
      ${renderHeadline(volumeHeadline(recipe, figures, format))}
    </div>`,
    note(strengthNote(figures.strength)),
    renderScaleForm(serves, query),
    batch
      ? renderBatch(batch, format)
      : [
          renderCard(renderLines(figures.lines, format)),
          note(yieldNote(recipe, figures, format)),
        ],
    renderSection('Method', prose(recipe.method)),
    batch && note(describeBatchWater(batch)),
    renderSection('Allergens', prose(allergenNote(figures.allergens))),
    preps.length > 0 &&
      renderSection(
        'House preps',
        preps.map(prep => renderPrep(prep, context)),
      ),
  ];
}
