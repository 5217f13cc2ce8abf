import type { SharedContent } from '../api/shares';
import { getDependencyIds } from '../records/dependencies';
import { draftList, draftPrep, draftRecipe } from '../records/drafts';
import type { Edit } from '../records/edits';
import type { Library } from '../records/types';
import type { IngredientChoices } from '../review/ingredientChoice';
import { addCopy, updateCopy } from './copyEdits';
import { createLineCopier } from './copyLines';
import { type Copy, getCopyId, isUneditedCopy } from './following';

export interface ImportOptions {
  content: SharedContent;
  /** The link's URL, from which updates are fetched. */
  url: string;
  recipientId: string;
  library: Library;
  /** The currency of an imported list. */
  currency: string;
  /** By the id of each of the content's `ingredients`. One without a match becomes free text. */
  matches: IngredientChoices;
}

export interface CopyVersions {
  stored: Copy | undefined;
  /** The source's current spec, with what the recipient has added to `stored`. */
  current: Copy;
}

const ignoreDeleted = <C extends Copy>(copy: C | undefined) =>
  copy?.deleted ? undefined : copy;

function buildListVersions({
  content,
  recipientId,
  library,
  currency,
}: ImportOptions): CopyVersions {
  const id = getCopyId(recipientId, content.targetId);
  const { name } = content;
  const stored = library.list.get(id);
  const base = ignoreDeleted(stored) ?? draftList({ id, name, currency });
  const storedEntries = new Map(
    [...(base.removed?.entries ?? []), ...base.entries].map(entry => [
      entry.id,
      entry,
    ]),
  );
  const entries = content.recipes.map((recipe, order) => {
    const recipeId = getCopyId(recipientId, recipe.id);
    return { ...storedEntries.get(recipeId), id: recipeId, order };
  });
  return { stored, current: { ...base, name, entries } };
}

/** The recipient's copy of each record in the content, by the copy's id. */
export function buildCopyVersions(options: ImportOptions) {
  const { content, recipientId, library, matches } = options;
  const copyLines = createLineCopier(content, recipientId, matches);
  const preps = content.preps.map(prep => {
    const id = getCopyId(recipientId, prep.id);
    const stored = library.prep.get(id);
    const base = ignoreDeleted(stored);
    const lines = copyLines(prep.lines, base);
    return { stored, current: draftPrep({ ...base, ...prep, id, lines }) };
  });
  const recipes = content.recipes.map(recipe => {
    const id = getCopyId(recipientId, recipe.id);
    const stored = library.recipe.get(id);
    const base = ignoreDeleted(stored);
    const lines = copyLines(recipe.lines, base);
    const fields = { ...base, ...recipe, id, lines };
    return { stored, current: draftRecipe({ origin: 'import', ...fields }) };
  });
  const lists =
    content.targetType === 'list' ? [buildListVersions(options)] : [];
  return new Map<string, CopyVersions>(
    [...preps, ...recipes, ...lists].map(copy => [copy.current.id, copy]),
  );
}

/** The copies with `rootIds` and those that they use, not descending past one that fails `isWritable`. */
export function collectWritableCopies(
  copies: ReadonlyMap<string, CopyVersions>,
  rootIds: Iterable<string>,
  isWritable: (stored: Copy) => boolean,
): CopyVersions[] {
  const writableCopies: CopyVersions[] = [];
  const ids = new Set(rootIds);
  // Iterating a Set also visits the ids added during the loop.
  for (const id of ids) {
    const copy = copies.get(id);
    if (copy && (!copy.stored || isWritable(copy.stored))) {
      writableCopies.push(copy);
      getDependencyIds(copy.current).forEach(usedId => ids.add(usedId));
    }
  }
  return writableCopies;
}

export const saveCopy = ({ stored, current }: CopyVersions, url: string) =>
  !stored || stored.deleted
    ? [addCopy(current, url, stored)]
    : updateCopy(stored, current, url);

/** Creates missing copies, replaces deleted ones and updates unedited ones. Edited copies are left alone. */
export function planImport(options: ImportOptions): Edit[] {
  const { content, recipientId, url } = options;
  return collectWritableCopies(
    buildCopyVersions(options),
    [content.targetId, ...content.recipes.map(recipe => recipe.id)].map(id =>
      getCopyId(recipientId, id),
    ),
    stored => stored.deleted || isUneditedCopy(stored),
  ).flatMap(copy => saveCopy(copy, url));
}
