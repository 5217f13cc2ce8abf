import { type MenuDrink, computeMenuFigures } from '../bar/menus';
import type { DrinkList } from '../records/types';
import { type PrintContext, printable } from './document';
import { html } from './html';
import { glassPicture } from './recipeHeading';
import { allergenNote, dotted } from './wording';

const MENU_STYLES = html`<style>
  .bill {
    max-width: 440pt;
    margin: 0 auto;
  }
  .bill h1 {
    margin-bottom: 10pt;
    padding: 20pt 0;
    border-top: 3.75pt double var(--stout);
    border-bottom: 0.75pt solid var(--stout);
    font-size: 36pt;
    text-align: center;
  }
  .drink {
    display: flex;
    align-items: center;
    gap: 12pt;
    padding: 6pt 0;
  }
  .roomy .drink {
    padding: 20pt 0;
  }
  .drink .glass {
    width: 52pt;
    height: 52pt;
  }
  .drink > div {
    flex: 1;
  }
  .drink h2 {
    margin: 0;
    font-size: 16pt;
  }
  .drink p {
    margin-top: 2pt;
    font-size: 10pt;
    line-height: 1.35;
  }
  .price {
    color: var(--bitters);
    font-size: 12pt;
    white-space: nowrap;
  }
  .bill footer {
    margin-top: 10pt;
    padding: 9pt 0;
    border-top: 0.75pt solid var(--stout);
    border-bottom: 3.75pt double var(--stout);
    text-align: center;
    break-before: avoid;
    break-inside: avoid;
  }
</style>`;

/** So few drinks are spread out to fill the page. */
const SHORT_MENU = 5;

function guestMarks({ figures: { strength, allergens } }: MenuDrink) {
  const soft = strength.trace
    ? 'Alcohol-free (under 0.5% ABV)'
    : 'Alcohol-free';
  return html`<small>
    ${strength.alcoholFree && html`<strong class="mint">${soft}</strong>`}
    ${strength.alcoholFree && allergens.length > 0 && '·'}
    ${allergens.length > 0 && allergenNote(allergens)}
  </small>`;
}

function menuEntry(
  drink: MenuDrink,
  menu: DrinkList,
  { costing, format }: PrintContext,
) {
  const { recipe, figures } = drink;
  const price =
    drink.price &&
    html`<span class="leader"></span>
      <strong class="price"
        >${format.money(drink.price, menu.currency)}</strong
      >`;
  return html`<article class="drink">
    ${glassPicture(recipe, costing.library)}
    <div>
      <div class="entry">
        <h2>${recipe.name}</h2>
        ${price}
      </div>
      <p>${dotted(...new Set(figures.lines.map(line => line.name)))}</p>
      ${guestMarks(drink)}
    </div>
  </article>`;
}

export function guestMenu(menu: DrinkList, context: PrintContext) {
  const { drinks } = computeMenuFigures(menu, context.costing.library);
  return printable(
    menu.name,
    html`${MENU_STYLES}
      <main class="bill ${drinks.length <= SHORT_MENU && 'roomy'}">
        <h1>${menu.name}</h1>
        ${drinks.map(drink => menuEntry(drink, menu, context))}
        <footer>
          <small>
            Please tell us about any allergy before you order. Drinks may
            contain allergens not listed.
          </small>
        </footer>
      </main>`,
  );
}
