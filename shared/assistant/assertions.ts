import type { Team } from '../api/teams';
import { isAlcoholFree } from '../bar/figures';
import { identifyIngredient } from '../ingredients/identify';
import type { Entity } from '../records/enums';
import type {
  BarRecord,
  Library,
  Line,
  Recipe,
  RecordOf,
} from '../records/types';
import { getAccess } from '../teams/access';

const MALFORMED_MESSAGE =
  'This suggestion has a mistake in it. Ask the assistant again.';

/** `message` is returned to the model; `userMessage` is shown on the card. */
export class ProposalError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage = MALFORMED_MESSAGE) {
    super(message);
    this.userMessage = userMessage;
  }
}

export function requireRecord<E extends Entity>(
  library: Library,
  entity: E,
  id: string,
): RecordOf<E> {
  const record = library[entity].get(id);
  if (!record || record.deleted) {
    throw new ProposalError(
      `No ${entity} has id "${id}".`,
      record
        ? `${record.name} has been deleted.`
        : `This needs a ${entity} that isn’t in your library.`,
    );
  }
  return record;
}

export function assertEditable(record: BarRecord, teams: readonly Team[]) {
  if (!getAccess(record.teamId, teams).canEdit) {
    throw new ProposalError(
      `The ${record.entity} "${record.id}" is read-only for this user.`,
      `You can view ${record.name}, but not change it.`,
    );
  }
}

/** A team's record may refer only to records of that team. */
export function assertSameTeam(parent: BarRecord, reference: BarRecord) {
  if (parent.teamId && parent.teamId !== reference.teamId) {
    throw new ProposalError(
      `The ${reference.entity} "${reference.id}" is outside the team that owns the ${parent.entity} "${parent.id}".`,
      `${reference.name} isn’t shared with the team that owns ${parent.name}.`,
    );
  }
}

export function assertUniqueIds(recipeIds: readonly string[]) {
  const duplicateId = recipeIds.find(
    (id, index) => recipeIds.indexOf(id) !== index,
  );
  if (duplicateId) {
    throw new ProposalError(`recipeId "${duplicateId}" occurs more than once.`);
  }
}

/** Catches free text such as "Gin" that the model gave an `abv` of 0. */
const hasUnderstatedAbv = ({ freeText, abv }: Line) =>
  !!freeText &&
  Number(abv) === 0 &&
  (identifyIngredient(freeText)?.abv ?? 0) > 0;

export function assertAlcoholFree(recipe: Recipe, library: Library) {
  if (!isAlcoholFree(recipe, library) || recipe.lines.some(hasUnderstatedAbv)) {
    throw new ProposalError(
      `alcoholFree is true for "${recipe.name}", but its lines contain alcohol or have no known abv.`,
      `${recipe.name} is offered as alcohol-free, but its ingredients may contain alcohol.`,
    );
  }
}
