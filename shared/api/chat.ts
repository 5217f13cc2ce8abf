import type { Proposal, ProposalStatus } from '../assistant/proposals';
import type { NumberLocale } from '../bar/numerals';
import * as field from '../records/fields';
import type { AiReply, AiRequest } from './credits';

export const CHAT_LIMITS = {
  messageLength: 2_000,
  proposalsPerMessage: 6,
  pageSize: 30,
} as const;

export const CHAT_ROLES = ['user', 'assistant'] as const;
export type ChatRole = (typeof CHAT_ROLES)[number];

export const chatTextSchema = field
  .text(CHAT_LIMITS.messageLength)
  .trim()
  .min(1, 'Type a message');

export interface ChatMessage {
  /** A user message has the `requestId` that it was sent with. */
  id: string;
  role: ChatRole;
  /** Plain text with line breaks. */
  text: string;
  proposedActions: Proposal[];
  creditsUsed: number;
  /** ISO 8601. */
  createdAt: string;
}

export interface ChatRequest extends AiRequest {
  message: string;
  /** The phone's calendar date, as YYYY-MM-DD. */
  today: string;
  locale: NumberLocale;
}

export interface ChatReply extends AiReply {
  userMessage: ChatMessage;
  assistantMessage: ChatMessage;
}

export interface ChatHistoryPage {
  /** Newest first. */
  messages: ChatMessage[];
  /** The `before` parameter for the next, older page. Null on the last page. */
  nextCursor: string | null;
}

export interface ProposalStatusChange {
  status: ProposalStatus;
}
