import { randomUUID } from 'node:crypto';
import type { ModelRequest } from '../../server/src/model/modelClient';

export interface StandInReply {
  /** Sent as JSON, unless it is a string. */
  body: unknown;
  status?: number;
  headers?: Record<string, string>;
}

/** Returns undefined for a request that belongs to another feature. */
export type Responder = (request: ModelRequest) => StandInReply | undefined;

export const createReply = (
  content: object[],
  stopReason: string,
): StandInReply => ({
  body: {
    id: `msg_${randomUUID()}`,
    type: 'message',
    role: 'assistant',
    model: 'stand-in',
    content,
    stop_reason: stopReason,
    stop_sequence: null,
    usage: { input_tokens: 0, output_tokens: 0 },
  },
});

export const createTextReply = (text: string, stopReason = 'end_turn') =>
  createReply([{ type: 'text', text }], stopReason);

export const createToolUseBlock = (name: string, input: object) => ({
  type: 'tool_use',
  id: `toolu_${randomUUID()}`,
  name,
  input,
});

export const createToolReply = (name: string, input: object) =>
  createReply([createToolUseBlock(name, input)], 'tool_use');
