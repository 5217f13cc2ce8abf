import type { Prep, Recipe } from '../records/types';
import { type Part, blendOf } from './blend';
import { type CostedPart, costBlend } from './cost';
import { type Decimal, type Numeric, ZERO, decimal } from './decimal';
import type { Costing } from './figures';
import { deepestFirst } from './graph';
import { livePrep } from './ingredients';
import { memoByIdentity } from './memo';
import { isVolume, measuredAmount } from './units';

interface Order {
  readonly recipe: Recipe;
  readonly count: Numeric;
}

/** A line that leads no further, with what the whole event takes of it in ml, grams or pieces. */
export interface Need extends CostedPart {
  readonly amount: Decimal;
  readonly holder: Recipe | Prep;
}

export interface PrepNeed {
  readonly prep: Prep;
  ml: Decimal;
  readonly usedIn: Set<Recipe | Prep>;
}

/** A prep that is weighed, or that leads back to its holder, has no volume to make. */
const prepToMake = ({ ingredient, inner, line }: Part) =>
  inner && isVolume(line.unit) ? livePrep(ingredient) : null;

/** Expands drinks through their preps at every depth. Each prep comes after those that go into it. */
export function expandOrders(
  orders: readonly Order[],
  { library, currency }: Costing,
) {
  const needs: Need[] = [];
  const needOf = memoByIdentity((prep: Prep): PrepNeed => ({
    prep,
    ml: ZERO,
    usedIn: new Set(),
  }));

  function take(holder: Recipe | Prep, factor: Decimal) {
    for (const costed of costBlend(blendOf(holder, library), currency).parts) {
      const amount = measuredAmount(costed.part.line).times(factor);
      const prep = prepToMake(costed.part);
      if (prep) {
        const need = needOf(prep);
        need.ml = need.ml.plus(amount);
        need.usedIn.add(holder);
      }
      if (!prep?.lines.length) {
        needs.push({ ...costed, amount, holder });
      }
    }
  }

  const prepsIn = (holder: Recipe | Prep) =>
    blendOf(holder, library).flatMap(part => prepToMake(part) ?? []);
  const roots = orders.flatMap(({ recipe }) => prepsIn(recipe));
  const preps = deepestFirst(roots.reverse(), prepsIn).map(needOf);

  orders.forEach(({ recipe, count }) =>
    take(recipe, decimal(count).div(recipe.serves)),
  );
  // Outermost first, so that a prep's total is known before it is opened.
  [...preps]
    .reverse()
    .forEach(need => take(need.prep, need.ml.div(need.prep.yieldMl)));
  return { needs, preps };
}
