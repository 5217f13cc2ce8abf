import type { Library, Line, Prep } from '../records/types';
import { deepestFirst } from './graph';
import { type Ingredient, ingredientOf } from './ingredients';
import { closesLoop, prepsNamedBy } from './nesting';

/** A recipe, a prep or an editor's draft of either. It must never be changed in place. */
export interface HasLines {
  readonly id?: string;
  readonly lines: readonly Line[];
}

export interface Part {
  readonly line: Line;
  readonly ingredient: Ingredient | undefined;
  /** What a prep is made of. A prep that leads back to its holder has none, which cuts the loop. */
  readonly inner: Blend | undefined;
}

/**
 * Lines joined to the records that they name. A blend keeps its identity until
 * one of those changes, at any depth, so every figure can be cached on it.
 */
export type Blend = readonly Part[];

interface Checked {
  products: Library['product'];
  preps: Library['prep'];
  blend: Blend;
}

const lastChecked = new WeakMap<HasLines, Checked>();

function currentBlend(holder: HasLines, library: Library) {
  const checked = lastChecked.get(holder);
  return checked?.products === library.product && checked.preps === library.prep
    ? checked.blend
    : undefined;
}

const canOpen = (holder: HasLines, prep: Prep, library: Library) =>
  !holder.id || !closesLoop(holder.id, prep, library.prep);

const sameParts = (a: Blend, b: Blend) =>
  a.every(
    (part, at) =>
      part.ingredient === b[at]?.ingredient && part.inner === b[at]?.inner,
  );

/** What lies past a cut loop, such as its allergens, can change unseen. */
const isCut = ({ ingredient, inner }: Part) =>
  ingredient?.entity === 'prep' && !inner;

function join(holder: HasLines, library: Library): Blend {
  const parts = holder.lines.map((line): Part => {
    const ingredient = ingredientOf(line, library);
    const opens =
      ingredient?.entity === 'prep' && canOpen(holder, ingredient, library);
    return {
      line,
      ingredient,
      inner: opens ? blendOfPrep(ingredient, library) : undefined,
    };
  });
  const last = lastChecked.get(holder)?.blend;
  const blend =
    last && sameParts(last, parts) && !parts.some(isCut) ? last : parts;
  lastChecked.set(holder, {
    products: library.product,
    preps: library.prep,
    blend,
  });
  return blend;
}

/** Joins the deepest preps first, so that `join` never recurses far. */
function blendOfPrep(root: Prep, library: Library): Blend | undefined {
  if (!currentBlend(root, library)) {
    const unjoinedIn = (holder: Prep) =>
      prepsNamedBy(holder.lines, library.prep).filter(
        prep => !currentBlend(prep, library) && canOpen(holder, prep, library),
      );
    deepestFirst([root], unjoinedIn).forEach(prep => join(prep, library));
  }
  return currentBlend(root, library);
}

export const blendOf = (holder: HasLines, library: Library): Blend =>
  currentBlend(holder, library) ?? join(holder, library);

/** Caches a figure that is built from the same figure of inner blends, working from the deepest up. */
export function memoThroughPreps<Figure extends object>(
  compute: (blend: Blend) => Figure,
) {
  const figures = new WeakMap<Blend, Figure>();
  const unworkedIn = (blend: Blend) =>
    blend.flatMap(({ inner }) => (inner && !figures.has(inner) ? [inner] : []));
  const work = (blend: Blend) => {
    const figure = compute(blend);
    figures.set(blend, figure);
    return figure;
  };
  return (blend: Blend): Figure => {
    const known = figures.get(blend);
    if (known) {
      return known;
    }
    deepestFirst(unworkedIn(blend), unworkedIn).forEach(work);
    return work(blend);
  };
}
