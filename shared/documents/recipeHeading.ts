import { GLASS_CANVAS, glassShape } from '../drawing/glasses';
import { drinkTint } from '../drawing/tint';
import type { Library, Recipe } from '../records/types';
import type { PrintContext } from './document';
import { html } from './html';
import { heading } from './parts';
import { dotted } from './wording';

export function glassPicture(recipe: Recipe, library: Library) {
  const { outline, liquid, sparkle } = glassShape(recipe.glass);
  const viewBox = `0 0 ${GLASS_CANVAS} ${GLASS_CANVAS}`;
  return html`<svg class="glass" viewBox="${viewBox}" aria-hidden="true">
    <path d="${liquid}" fill="${drinkTint(recipe, library)}" />
    <path d="${sparkle}" stroke="white" stroke-opacity="0.6" />
    <path d="${outline}" stroke="currentColor" />
  </svg>`;
}

export const recipeHeading = (
  kind: string,
  recipe: Recipe,
  context: PrintContext,
) =>
  heading(
    {
      kind,
      title: recipe.name,
      subtitle: dotted(recipe.glass, recipe.garnish),
      picture: glassPicture(recipe, context.costing.library),
    },
    context,
  );
