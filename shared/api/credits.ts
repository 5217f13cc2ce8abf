export const AI_COSTS = { chat: 1, scan: 2, research: 1 } as const;
export type AiAction = keyof typeof AI_COSTS;

export const CREDIT_REASONS = [
  'chat',
  'scan',
  'research',
  'welcome',
  'grant',
] as const;
export type CreditReason = (typeof CREDIT_REASONS)[number];

/** The longest that a server may be set to wait for its model. The app waits slightly longer. */
export const MAX_MODEL_TIMEOUT_SECONDS = 180;

/** How long a server stores a result for retries with its `requestId`. */
export const RESULT_TTL_SECONDS = 24 * 60 * 60;

export const NOT_ENOUGH_CREDITS_MESSAGE = 'Not enough credits';
export const MODEL_NOT_CONFIGURED_MESSAGE = 'AI isn’t set up on this server.';

export interface CreditEntry {
  id: string;
  /** Negative for a charge. */
  amount: number;
  reason: CreditReason;
  /** ISO 8601. */
  createdAt: string;
}

export interface CreditStatus {
  balance: number;
  isModelConfigured: boolean;
  /** What confirming the account's address would add. 0 once it is confirmed. */
  pendingWelcomeCredits: number;
  /** The most recent, newest first. */
  entries: CreditEntry[];
}

export interface AiRequest {
  /** Chosen by the client. A retry with the same id returns the stored result and is not charged. */
  requestId: string;
}

export interface AiReply {
  balance: number;
}
