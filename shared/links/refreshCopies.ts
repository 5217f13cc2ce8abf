import { memoByIdentity } from '../bar/memo';
import type { Edit } from '../records/edits';
import type { Library } from '../records/types';
import { updateCopy } from './copyEdits';
import { readMatches } from './copyLines';
import { type Copy, getFollowedUrl, isUneditedCopy } from './following';
import {
  buildCopyVersions,
  collectWritableCopies,
  type ImportOptions,
  saveCopy,
} from './importShare';

function* iterateLinkedRecords(library: Library): Generator<Copy> {
  for (const table of [library.prep, library.recipe, library.list]) {
    for (const record of table.values()) {
      if (record.sourceLink?.url) {
        yield record;
      }
    }
  }
}

/** Memoized, because every poll calls it. */
export const listFollowedUrls = memoByIdentity(
  (library: Library): readonly string[] => {
    const urls = new Set<string>();
    for (const record of iterateLinkedRecords(library)) {
      const url = record.sourceLink?.url;
      if (url && !urls.has(url) && getFollowedUrl(record)) {
        urls.add(url);
      }
    }
    return [...urls];
  },
);

const listFollowers = (library: Library, url: string) =>
  [...iterateLinkedRecords(library)].filter(
    record => record.sourceLink?.url === url && getFollowedUrl(record),
  );

const unfollowCopy = (copy: Copy) => updateCopy(copy, copy, null);

/** For a link that has ended: its copies stay as they are, and stop following. */
export const planUnfollow = (library: Library, url: string): Edit[] =>
  listFollowers(library, url).flatMap(unfollowCopy);

/** Updates the copies that follow `url`. One that is no longer in `content` stops following. */
export function planRefresh(options: Omit<ImportOptions, 'matches'>): Edit[] {
  const { content, library, url } = options;
  const followers = listFollowers(library, url);
  const followerIds = new Set(followers.map(copy => copy.id));
  const matches = readMatches(
    content,
    followers.filter(copy => copy.entity !== 'list'),
  );
  const copies = buildCopyVersions({ ...options, matches });
  const canResume = (stored: Copy) =>
    !stored.deleted && !stored.sourceLink?.url && isUneditedCopy(stored);
  return [
    ...collectWritableCopies(
      copies,
      followerIds,
      stored => followerIds.has(stored.id) || canResume(stored),
    ).flatMap(copy => saveCopy(copy, url)),
    ...followers.filter(copy => !copies.has(copy.id)).flatMap(unfollowCopy),
  ];
}
