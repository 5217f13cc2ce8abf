import type { Team } from '../api/teams';
import { prepsNamedBy, prepsWithin } from '../bar/nesting';
import { liveByName } from '../records/names';
import type { Library, Prep, Recipe } from '../records/types';
import { getAccess } from '../teams/access';
import { type PrintContext, printable } from './document';
import { type Content, html } from './html';
import { cover, pages, section } from './parts';
import { prepPages } from './prepSheet';
import { glassPicture } from './recipeHeading';
import { specPage } from './specSheet';
import { dotted } from './wording';

export interface Book {
  title: string;
  recipes: readonly Recipe[];
}

interface CostOptions {
  /** The user's teams. A team's spec is costed in its currency, and not at all for a viewer. */
  teams?: readonly Team[];
  /** Overrides the currency of every spec, as a menu does. */
  currency?: string;
}

const GLASSES_ON_COVER = 5;

/** At any depth, once each, from A to Z. */
function prepsNeeded(recipes: readonly Recipe[], { prep: preps }: Library) {
  const named = recipes.flatMap(recipe => prepsNamedBy(recipe.lines, preps));
  const needed = new Set(prepsWithin(named, preps));
  return liveByName(preps).filter(prep => needed.has(prep));
}

const contentsLine = ({ id, name }: Recipe | Prep, place: string) =>
  html`<a class="entry" href="#${id}">
    <span>${name}</span> <span class="leader"></span> <strong>${place}</strong>
  </a>`;

const chapter = ({ id }: Recipe | Prep, page: Content) =>
  html`<div id="${id}">${page}</div>`;

function getSpecContext(
  spec: Recipe | Prep,
  context: PrintContext,
  { teams = [], currency }: CostOptions,
): PrintContext {
  const { costing, withCosts } = context;
  const { team, canSeeCosts } = getAccess(spec.teamId, teams);
  return {
    ...context,
    costing: {
      ...costing,
      currency: currency ?? team?.currency ?? costing.currency,
    },
    withCosts: withCosts && canSeeCosts,
  };
}

export function buildRecipeBook(
  { title, recipes }: Book,
  context: PrintContext,
  costOptions: CostOptions = {},
) {
  const { costing, format } = context;
  const preps = prepsNeeded(recipes, costing.library);
  // Only the printer knows where pages break, so entries are numbered instead.
  const recipePlace = (index: number) => `No. ${index + 1}`;
  const prepPlace = (index: number) => recipePlace(recipes.length + index);
  const front = {
    kind: 'Recipe book',
    title,
    subtitle: dotted(
      format.count(recipes.length, 'recipe'),
      preps.length > 0 && format.count(preps.length, 'house prep'),
    ),
    picture: recipes
      .slice(0, GLASSES_ON_COVER)
      .map(recipe => glassPicture(recipe, costing.library)),
  };
  const contents = [
    section(
      'Recipes',
      recipes.map((recipe, index) => contentsLine(recipe, recipePlace(index))),
    ),
    preps.length > 0 &&
      section(
        'House preps',
        preps.map((prep, index) => contentsLine(prep, prepPlace(index))),
      ),
  ];
  return printable(
    `${title} recipe book`,
    pages([
      cover(front, context),
      html`<nav>
        <h1>Contents</h1>
        ${contents}
      </nav>`,
      ...recipes.map((recipe, index) =>
        chapter(
          recipe,
          specPage(
            recipe,
            getSpecContext(recipe, context, costOptions),
            dotted(recipePlace(index), 'Recipe'),
          ),
        ),
      ),
      ...preps.map((prep, index) =>
        chapter(
          prep,
          prepPages(
            prep,
            prep.yieldMl,
            getSpecContext(prep, context, costOptions),
            {
              labels: false,
              kind: dotted(prepPlace(index), 'House prep'),
            },
          ),
        ),
      ),
    ]),
  );
}
