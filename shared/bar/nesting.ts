import type { Library, Line, Prep } from '../records/types';
import { deepestFirst } from './graph';
import { memoByIdentity } from './memo';

type Preps = Library['prep'];

export function prepsNamedBy(lines: readonly Line[], preps: Preps): Prep[] {
  return lines.flatMap(line => (line.prepId && preps.get(line.prepId)) || []);
}

/** These preps and every prep inside them, in an order in which they can be made. */
export const prepsWithin = (roots: Iterable<Prep>, preps: Preps) =>
  deepestFirst(roots, prep => prepsNamedBy(prep.lines, preps));

/** For a table of preps: which of them name a given one. */
export const holdersIn = memoByIdentity(
  (preps: Preps): ((prep: Prep) => readonly Prep[]) => {
    const holdersOf = memoByIdentity<Prep, Prep[]>(() => []);
    for (const holder of preps.values()) {
      prepsNamedBy(holder.lines, preps).forEach(prep =>
        holdersOf(prep).push(holder),
      );
    }
    return holdersOf;
  },
);

/** Preps that contain one another share a group (Kosaraju's algorithm). */
const loopGroups = memoByIdentity((preps: Preps) => {
  const groups = new Map<string, Prep>();
  const seen = new Set<Prep>();
  for (const leader of prepsWithin(preps.values(), preps).reverse()) {
    for (const member of deepestFirst([leader], holdersIn(preps), seen)) {
      groups.set(member.id, leader);
    }
  }
  return groups;
});

/** Whether a saved prep's line of `inner` leads back to that prep. */
export function closesLoop(
  holderId: string,
  inner: Prep,
  preps: Preps,
): boolean {
  const groups = loopGroups(preps);
  return groups.get(holderId) === groups.get(inner.id);
}

/** Whether the prep being edited would contain itself if it used `ingredient`. */
export const wouldContainItself = (
  prepId: string,
  ingredient: Prep,
  library: Library,
) => prepsWithin([ingredient], library.prep).some(prep => prep.id === prepId);
