import type {
  MessageParam,
  ToolResultBlockParam,
  ToolUnion,
} from '@anthropic-ai/sdk/resources/messages';
import { ModelException } from './model.exception';
import type { ModelClient } from './modelClient';
import { parseModelReply, type SearchResult } from './modelReply';
import { type BoundTool, executeToolCall } from './tools';

const MAX_ROUNDS = 10;
const MAX_OUTPUT_TOKENS = 8_192;
const MISSING_TEXT_PROMPT = 'Now give the user your answer as text.';

export interface ModelTask {
  system: string;
  messages: MessageParam[];
  tools: BoundTool[];
  /** Tools that the model's server runs, such as web search. */
  serverTools?: ToolUnion[];
  /** Fails with `noSearch` if the model answers before any web search has succeeded. */
  requiresSearch?: boolean;
  /** If set, the task ends with a successful call of this tool. Otherwise it ends with text. */
  resultToolName?: string;
}

export interface ModelOutcome {
  /** The text of the last round. */
  text: string;
  /** From every round. */
  searchResults: SearchResult[];
}

export type ModelTaskRunner = (task: ModelTask) => Promise<ModelOutcome>;

/** Runs `task` to its end. An invalid round gets one repair turn; a second in a row throws. */
export async function runToolLoop(
  client: ModelClient,
  task: ModelTask,
  signal: AbortSignal,
): Promise<ModelOutcome> {
  const { system, resultToolName } = task;
  const tools = [
    ...task.tools.map(tool => tool.declaration),
    ...(task.serverTools ?? []),
  ];
  const messages = [...task.messages];
  const searchResults: SearchResult[] = [];
  let hasSearched = false;
  let isRepairTurn = false;

  for (let round = 0; round < MAX_ROUNDS; round++) {
    const request = { system, messages, tools, max_tokens: MAX_OUTPUT_TOKENS };
    const reply = parseModelReply(await client.createMessage(request, signal));
    searchResults.push(...reply.searchResults);
    hasSearched ||= reply.hasSearched;
    if (reply.content.length > 0) {
      messages.push({ role: 'assistant', content: reply.content });
    }
    if (reply.isPaused && reply.toolCalls.length === 0) {
      continue;
    }
    if (task.requiresSearch && !hasSearched) {
      throw new ModelException(
        'noSearch',
        'The reply has no successful web_search_tool_result block.',
      );
    }

    const results: ToolResultBlockParam[] = [];
    for (const call of reply.toolCalls) {
      results.push(await executeToolCall(call, task.tools));
    }
    const hasToolError = results.some(result => result.is_error);
    const hasResult = resultToolName
      ? reply.toolCalls.some(call => call.name === resultToolName)
      : results.length === 0 && reply.text !== '';
    if (hasResult && !hasToolError) {
      return { text: reply.text, searchResults };
    }

    const needsRepair = hasToolError || results.length === 0;
    if (needsRepair && isRepairTurn) {
      throw new ModelException(
        'invalidReply',
        'Two consecutive rounds had invalid tool input or no result.',
      );
    }
    isRepairTurn = needsRepair;
    const reminder = resultToolName
      ? `Now call the ${resultToolName} tool.`
      : MISSING_TEXT_PROMPT;
    messages.push({
      role: 'user',
      content: results.length > 0 ? results : reminder,
    });
  }
  throw new ModelException('tooLong', `No result after ${MAX_ROUNDS} rounds.`);
}
