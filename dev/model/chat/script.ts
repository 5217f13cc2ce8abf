import type { z } from 'zod';
import {
  PROPOSAL_TOOLS,
  READ_TOOLS,
  type ProposalToolInput,
} from '../../../server/src/assistant/tools/definitions';
import type {
  batchPrep,
  batchRecipe,
} from '../../../server/src/assistant/tools/batchHandlers';
import type { calculateEventPlan } from '../../../server/src/assistant/tools/eventHandlers';
import type {
  priceRecipes,
  readList,
} from '../../../server/src/assistant/tools/menuHandlers';
import type { ProposalCollector } from '../../../server/src/assistant/tools/proposalHandlers';
import type {
  findPublishedSpecs,
  searchLibrary,
} from '../../../server/src/assistant/tools/searchHandlers';
import type { readRecipe } from '../../../server/src/assistant/tools/specHandlers';
import type { ProposalKind } from '../../../shared/assistant/proposals';

interface ScriptedCall {
  name: string;
  input: object;
}

/** Yields one round of tool calls at a time and receives their results. It must be deterministic. */
export type Script<Result = string> = Generator<
  ScriptedCall[],
  Result,
  unknown[]
>;

export interface Prompt {
  message: string;
  /** YYYY-MM-DD. */
  today: string;
  decimalSeparator: string;
}

type HandlerResult<Handler extends (...args: never[]) => unknown> = Awaited<
  ReturnType<Handler>
>;

interface ReadResults {
  searchLibrary: HandlerResult<typeof searchLibrary>;
  readRecipe: HandlerResult<typeof readRecipe>;
  readList: HandlerResult<typeof readList>;
  findPublishedSpecs: HandlerResult<typeof findPublishedSpecs>;
  batchRecipe: HandlerResult<typeof batchRecipe>;
  batchPrep: HandlerResult<typeof batchPrep>;
  priceRecipes: HandlerResult<typeof priceRecipes>;
  planEvent: HandlerResult<typeof calculateEventPlan>;
}

type ReadInput<Key extends keyof ReadResults> = z.input<
  (typeof READ_TOOLS)[Key]['inputSchema']
>;

/** Calls one read tool for each of `inputs`, all in the same round. */
export function* callToolForEach<Key extends keyof ReadResults>(
  key: Key,
  inputs: ReadInput<Key>[],
): Script<ReadResults[Key][]> {
  const { name } = READ_TOOLS[key];
  const results =
    inputs.length > 0 ? yield inputs.map(input => ({ name, input })) : [];
  return results as ReadResults[Key][];
}

export function* callTool<Key extends keyof ReadResults>(
  key: Key,
  input: ReadInput<Key>,
): Script<ReadResults[Key]> {
  const [result] = yield [{ name: READ_TOOLS[key].name, input }];
  return result as ReadResults[Key];
}

export function* proposeAction<Kind extends ProposalKind>(
  kind: Kind,
  input: ProposalToolInput<Kind>,
): Script<unknown> {
  const [result] = yield [{ name: PROPOSAL_TOOLS[kind].name, input }];
  return result;
}

export type SuggestedPricesResult = HandlerResult<
  ProposalCollector['addSuggestedPrices']
>;
