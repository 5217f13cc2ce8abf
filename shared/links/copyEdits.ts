import type { Edit } from '../records/edits';
import { applyEdit } from '../sync/applyEdit';
import { latestStamp } from '../sync/cells';
import {
  advanceSourceStamp,
  type Copy,
  createSourceStamp,
  getSourceStamp,
} from './following';

function listUnmatchedLineIds(copy: Copy, previousIds: readonly string[] = []) {
  const lines = copy.entity === 'list' ? [] : copy.lines;
  // An id stays listed after its line is removed, since the line's stamps stay too.
  return [
    ...new Set([
      ...previousIds,
      ...lines.filter(line => line.freeText).map(line => line.id),
    ]),
  ];
}

/** Saves `copy` as following `url`, in place of `deletedCopy` if there is one. */
export function addCopy(copy: Copy, url: string, deletedCopy?: Copy): Edit {
  const revision = (deletedCopy?.sourceLink?.revision ?? 0) + 1;
  const unmatchedLineIds = listUnmatchedLineIds(copy);
  return {
    before: deletedCopy ?? null,
    after: { ...copy, sourceLink: { url, revision, unmatchedLineIds } },
    stamp: createSourceStamp(revision, deletedCopy && latestStamp(deletedCopy)),
  };
}

/** The source's next revision of `before`, or no edit if nothing differs. A null `url` ends the following. */
export function updateCopy(
  before: Copy,
  after: Copy,
  url: string | null,
): Edit[] {
  const sourceStamp = getSourceStamp(before);
  if (!before.sourceLink || !sourceStamp) {
    return [];
  }
  const { revision } = before.sourceLink;
  const unmatchedLineIds = listUnmatchedLineIds(
    after,
    before.sourceLink.unmatchedLineIds,
  );
  const buildEdit = (nextRevision: number): Edit => ({
    before,
    after: {
      ...after,
      sourceLink: { url, revision: nextRevision, unmatchedLineIds },
    },
    stamp: advanceSourceStamp(sourceStamp, nextRevision),
  });
  const { paths } = applyEdit(before, buildEdit(revision), sourceStamp);
  return paths.length > 0 ? [buildEdit(revision + 1)] : [];
}
