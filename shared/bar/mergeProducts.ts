import { getFollowedUrl } from '../links/following';
import { type Edit, change } from '../records/edits';
import { liveByName } from '../records/names';
import type {
  BarEvent,
  Library,
  Line,
  Prep,
  Product,
  Recipe,
} from '../records/types';
import { canCascade } from '../teams/access';
import { sum, toStored } from './decimal';
import { survivorOf } from './ingredients';
import { type Picks, mergedProduct } from './mergeChoices';
import { prepsNamedBy, prepsWithin } from './nesting';
import { recount } from './recount';

type StockRow = BarEvent['stock'][number];

interface Merge {
  library: Library;
  merged: Product;
  /** The product being merged that an id stands for, if any. */
  memberFor(id: string | undefined): Product | undefined;
}

function memberFinder(products: readonly Product[], library: Library) {
  const members = new Map(products.map(product => [product.id, product]));
  // A phone that hadn't heard of an earlier merge may have used the id that went.
  library.product.forEach(({ id, mergedInto }) => {
    const member = mergedInto && members.get(survivorOf(id, library)?.id ?? id);
    if (member) {
      members.set(id, member);
    }
  });
  return (id = '') => members.get(id);
}

/** The recipes and preps that have a line of any of these products. */
export function usersOf(products: readonly Product[], library: Library) {
  const memberFor = memberFinder(products, library);
  return [...liveByName(library.recipe), ...liveByName(library.prep)].filter(
    ({ lines }) => lines.some(line => memberFor(line.pantryItemId)),
  );
}

function repointLines(holder: Recipe | Prep, { merged, memberFor }: Merge) {
  const moves = ({ pantryItemId: id }: Line) =>
    id !== merged.id && memberFor(id);
  const lines = holder.lines.map(line =>
    moves(line) ? { ...line, pantryItemId: merged.id } : line,
  );
  return holder.lines.some(moves) ? [change(holder, { lines })] : [];
}

function membersPouredAt(event: BarEvent, { library, memberFor }: Merge) {
  const lines = event.mix.flatMap(
    ({ recipeId }) => library.recipe.get(recipeId)?.lines ?? [],
  );
  const preps = prepsWithin(prepsNamedBy(lines, library.prep), library.prep);
  return [...lines, ...preps.flatMap(prep => prep.lines)].flatMap(
    line => memberFor(line.pantryItemId) ?? [],
  );
}

/** The counts add up. The tick stays only if nothing is left to buy. */
function joinStock(rows: StockRow[], event: BarEvent, merge: Merge) {
  const { merged, memberFor } = merge;
  const counts = rows.flatMap(({ id, have }) =>
    have ? [recount(have, memberFor(id), merged)] : [],
  );
  const bought = rows.filter(row => row.ticked).map(row => memberFor(row.id));
  const ticked =
    bought.length > 0 &&
    membersPouredAt(event, merge).every(member => bought.includes(member));
  return {
    id: merged.id,
    ...(counts.length > 0 && { have: toStored(sum(counts)) }),
    ...(ticked && { ticked }),
  };
}

const repointStock = (merge: Merge): Edit[] =>
  liveByName(merge.library.event).flatMap(event => {
    const rows = event.stock.filter(row => merge.memberFor(row.id));
    if (rows.length === 0) {
      return [];
    }
    const others = event.stock.filter(row => !rows.includes(row));
    const joined = { ...joinStock(rows, event, merge), order: others.length };
    return change(event, { stock: [...others, joined] });
  });

/** Makes one product of several from one space. The others point to it, as does everything that used them. */
export function mergeProducts(
  products: readonly Product[],
  picks: Picks,
  library: Library,
): Edit[] {
  const merged = mergedProduct(products, picks);
  const merge = { library, merged, memberFor: memberFinder(products, library) };
  return [
    ...products.map(product =>
      change(
        product,
        product.id === merged.id
          ? merged
          : { deleted: true, mergedInto: merged.id },
      ),
    ),
    ...usersOf(products, library)
      .filter(user => canCascade(merged, user))
      // An edit would stop a copy following its link. Its lines resolve through `mergedInto`.
      .filter(user => !getFollowedUrl(user))
      .flatMap(user => repointLines(user, merge)),
    ...repointStock(merge),
  ];
}
