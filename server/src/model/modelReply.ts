import type { ContentBlockParam } from '@anthropic-ai/sdk/resources/messages';
import { z } from 'zod';
import { ModelException } from './model.exception';

const replySchema = z.object({
  stop_reason: z.string(),
  content: z.array(z.looseObject({ type: z.string() })),
});
const textSchema = z.object({ text: z.string() });
const toolCallSchema = z.object({
  id: z.string(),
  name: z.string(),
  input: z.unknown(),
});
/** `content` is an error object when the search failed. */
const searchBlockSchema = z.object({
  content: z
    .array(z.object({ url: z.string(), title: z.string().catch('') }))
    .catch([]),
});

export type ToolCall = z.infer<typeof toolCallSchema>;
export type SearchResult = z.infer<typeof searchBlockSchema>['content'][number];

const USABLE_STOP_REASONS = [
  'end_turn',
  'stop_sequence',
  'tool_use',
  'pause_turn',
];
const FAILURE_BY_STOP_REASON = new Map<string, ModelException['kind']>([
  ['refusal', 'refusal'],
  ['max_tokens', 'tooLong'],
  ['model_context_window_exceeded', 'tooLong'],
]);

function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ModelException('invalidReply', z.prettifyError(result.error));
  }
  return result.data;
}

/** Throws a ModelException if `body` is malformed or its stop reason leaves nothing usable. */
export function parseModelReply(body: unknown) {
  const { stop_reason: stopReason, content } = parseOrThrow(replySchema, body);
  if (!USABLE_STOP_REASONS.includes(stopReason)) {
    throw new ModelException(
      FAILURE_BY_STOP_REASON.get(stopReason) ?? 'invalidReply',
      `stop_reason was "${stopReason}".`,
    );
  }
  const parseBlocks = <Block>(type: string, schema: z.ZodType<Block>) =>
    content
      .filter(block => block.type === type)
      .map(block => parseOrThrow(schema, block));
  return {
    isPaused: stopReason === 'pause_turn',
    /** Unchanged, because the protocol requires blocks to be sent back as received. */
    content: content as unknown as ContentBlockParam[],
    text: parseBlocks('text', textSchema)
      .map(block => block.text)
      .join('')
      .trim(),
    toolCalls: parseBlocks('tool_use', toolCallSchema),
    /** True for a successful search, even one with no results. */
    hasSearched: content.some(
      block =>
        block.type === 'web_search_tool_result' && Array.isArray(block.content),
    ),
    searchResults: parseBlocks(
      'web_search_tool_result',
      searchBlockSchema,
    ).flatMap(block => block.content),
  };
}
