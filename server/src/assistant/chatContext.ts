import type { PublishedSpec } from '../../../shared/api/variations';
import type { ProposalContext } from '../../../shared/assistant/checkProposal';
import type { Format } from '../../../shared/bar/format';
import type { RecipeDescription } from '../../../shared/ingredients/describeRecipe';
import type { Entity } from '../../../shared/records/enums';
import type { BarRecord } from '../../../shared/records/types';
import { getAccess } from '../../../shared/teams/access';
import { ToolInputError } from '../model/tools';

interface SpecFinder {
  searchSpecs(query: string, limit: number): Promise<PublishedSpec[]>;
  findForDescription(
    description: RecipeDescription,
    limit: number,
  ): Promise<PublishedSpec[]>;
}

/** All that tools can reach. `library` must hold only what the user may read, already redacted. */
export interface ChatContext extends ProposalContext {
  format: Format;
  /** The user's calendar date, as YYYY-MM-DD. */
  today: string;
  specFinder: SpecFinder;
}

export function getRecord<E extends Entity>(
  { library }: ChatContext,
  entity: E,
  id: string,
) {
  const record = library[entity].get(id);
  if (!record || record.deleted) {
    throw new ToolInputError(
      `No ${entity} has id "${id}". Use an id from a tool result.`,
    );
  }
  return record;
}

/** `context` with the currency and permissions of the record's team, if it has one. */
export function getRecordContext(
  context: ChatContext,
  { teamId }: Pick<BarRecord, 'teamId'>,
) {
  const access = getAccess(teamId, context.teams);
  return {
    ...context,
    ...access,
    currency: access.team?.currency ?? context.currency,
  };
}

export type RecordContext = ReturnType<typeof getRecordContext>;
