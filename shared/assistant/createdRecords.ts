import { findRecord } from '../records/dependencies';
import { derivedId } from '../records/derivedId';
import type { BarRecord, Library } from '../records/types';
import type { Proposal } from './proposals';

// Ids are derived from the proposal's id, so applying it on two phones creates one set of records.

export const getResultId = (proposalId: string) =>
  derivedId(proposalId, 'result');

export const getMenuRecipeId = (proposalId: string, drinkIndex: number) =>
  derivedId(proposalId, `drink-${drinkIndex}`);

/** The records in `library` that the proposal created, excluding deleted ones. */
export function findCreatedRecords(
  { id, action }: Proposal,
  library: Library,
): BarRecord[] {
  const recipeIds =
    action.kind === 'menu'
      ? action.drinks.map((_drink, index) => getMenuRecipeId(id, index))
      : [];
  return [getResultId(id), ...recipeIds]
    .flatMap(recordId => findRecord(library, recordId) ?? [])
    .filter(record => !record.deleted);
}
