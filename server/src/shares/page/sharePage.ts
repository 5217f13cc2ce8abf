import type { SharedContent } from '../../../../shared/api/shares';
import { blendOf } from '../../../../shared/bar/blend';
import { createFormat } from '../../../../shared/bar/format';
import { lineName } from '../../../../shared/bar/ingredients';
import { memoByValue } from '../../../../shared/bar/memo';
import { drinkStrength } from '../../../../shared/bar/strength';
import { html } from '../../../../shared/documents/html';
import { glassPicture } from '../../../../shared/documents/recipeHeading';
import {
  NO_CURRENCY,
  toSharedLibrary,
} from '../../../../shared/links/sharedLibrary';
import type { DisplayUnit } from '../../../../shared/records/enums';
import type { Library, Recipe } from '../../../../shared/records/types';
import { renderPage } from '../../pages/layout';
import { buildHref, parsePageQuery } from './pageQuery';
import { type PageContext, renderRecipe } from './recipeView';
import { SHARE_STYLES } from './shareStyles';

const getFormat = memoByValue((unit: DisplayUnit) =>
  createFormat({ tag: 'en-GB', decimalSeparator: '.', unit }),
);

const listIngredientNames = (recipe: Recipe, library: Library) =>
  recipe.lines.map(line => lineName(line, library)).join(', ');

function renderListRow(
  recipe: Recipe,
  { costing: { library }, format, query }: PageContext,
) {
  const strength = drinkStrength(blendOf(recipe, library), recipe.dilutionPct);
  return html`<li>
    <a href="${buildHref({ recipe: recipe.id, unit: query.unit })}">
      ${glassPicture(recipe, library)}
      <div>
        <strong>${recipe.name}</strong
        ><small>${listIngredientNames(recipe, library)}</small>
      </div>
      <span>${format.abv(strength)}</span>
    </a>
  </li>`;
}

function buildListPage(name: string, context: PageContext) {
  const rows = [...context.costing.library.recipe.values()].map(recipe =>
    renderListRow(recipe, context),
  );
  const description =
    rows.length > 0
      ? context.format.count(rows.length, 'drink')
      : 'There are no drinks on this list yet.';
  const body = html`<div>
      <h1>${name}</h1>
      <p class="subtitle">${description}</p>
    </div>
    ${
      rows.length > 0 &&
      html`<div class="card">
        <ul>
          ${rows}
        </ul>
      </div>`
    }`;
  return { title: name, description, body };
}

function buildRecipePage(
  recipe: Recipe,
  listName: string | null,
  context: PageContext,
) {
  const listHref = buildHref({ unit: context.query.unit });
  return {
    title: recipe.name,
    description: listIngredientNames(recipe, context.costing.library),
    body: [
      listName && html`<a class="back" href="${listHref}">‹ ${listName}</a>`,
      renderRecipe(recipe, context),
    ],
  };
}

/** Renders from the published content alone, so the page can show nothing that the JSON withholds. */
export function renderSharePage(
  content: SharedContent,
  rawQuery: object,
  deepLink: string,
) {
  const query = parsePageQuery(rawQuery);
  const library = toSharedLibrary(content);
  const context = {
    costing: { library, currency: NO_CURRENCY },
    format: getFormat(query.unit),
    query,
  };
  const isList = content.targetType === 'list';
  const recipe = library.recipe.get(
    isList ? (query.recipe ?? '') : content.targetId,
  );
  const page = recipe
    ? buildRecipePage(recipe, isList ? content.name : null, context)
    : buildListPage(content.name, context);
  return renderPage({ ...page, styles: SHARE_STYLES, deepLink });
}
