import type { SharedContent } from '../api/shares';
import type { DrinkList, Library, Recipe } from '../records/types';
import { toPublicId } from './publishContent';

/** The record that `content` was published from, which the sender and their team already hold. */
export function findOriginal(
  { targetType, targetId, name }: SharedContent,
  library: Library,
): Recipe | DrinkList | undefined {
  // Names are compared first because `toPublicId` computes a hash.
  return [...library[targetType].values()].find(
    record =>
      !record.deleted &&
      record.name === name &&
      toPublicId(record.id) === targetId,
  );
}
