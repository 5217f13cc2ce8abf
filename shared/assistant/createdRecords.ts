import { findRecord } from '../records/dependencies';
import { derivedId } from '../records/derivedId';
import type { BarRecord, Library } from '../records/types';
import type { Proposal } from './proposals';

// Ids are derived from the proposal's id, so applying it on two phones creates one set of records.

export const getResultId = (proposalId: string) =>
  derivedId(proposalId, 'result');

export const getMenuRecipeId = (proposalId: string, drinkIndex: number) =>
  derivedId(proposalId, `drink-${drinkIndex}`);

export const listMenuRecipeIds = ({ id, action }: Proposal) =>
  action.kind === 'menu'
    ? action.drinks.flatMap((drink, index) =>
        drink.newRecipe ? [getMenuRecipeId(id, index)] : [],
      )
    : [];

/** The records in `library` that `proposal` created, main record first, excluding deleted ones. */
export const findCreatedRecords = (
  proposal: Proposal,
  library: Library,
): BarRecord[] =>
  [getResultId(proposal.id), ...listMenuRecipeIds(proposal)]
    .flatMap(recordId => findRecord(library, recordId) ?? [])
    .filter(record => !record.deleted);
