import { z } from 'zod';
import {
  CHAT_ROLES,
  type ChatHistoryPage,
  type ChatReply,
} from '../../shared/api/chat';
import { proposalSchema } from '../../shared/assistant/proposals';

export const EMPTY_PAGE: ChatHistoryPage = { messages: [], nextCursor: null };

export const historyPageSchema: z.ZodType<ChatHistoryPage> = z.object({
  messages: z.array(
    z.object({
      id: z.string(),
      role: z.enum(CHAT_ROLES),
      text: z.string(),
      proposedActions: z.array(proposalSchema),
      creditsUsed: z.number(),
      createdAt: z.string(),
    }),
  ),
  nextCursor: z.string().nullable(),
});

/** `page` already has the messages of a retried request if it was refetched since the first attempt. */
export function addReplyToPage(
  page: ChatHistoryPage,
  { userMessage, assistantMessage }: ChatReply,
): ChatHistoryPage {
  return page.messages.some(({ id }) => id === userMessage.id)
    ? page
    : { ...page, messages: [assistantMessage, userMessage, ...page.messages] };
}
