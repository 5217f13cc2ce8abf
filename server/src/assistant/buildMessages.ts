import type { MessageParam } from '@anthropic-ai/sdk/resources/messages';
import type { ChatMessage } from '../../../shared/api/chat';
import { truncateText } from '../../../shared/bar/text';

/** Even, so that the history starts with a user message. */
export const MAX_HISTORY_MESSAGES = 12;
const MAX_HISTORY_TEXT_LENGTH = 2_000;
const MAX_PROPOSAL_DETAIL_LENGTH = 12_000;

/** Newest first. Once the length budget is spent, an action is reduced to its kind and name. */
function summarizeProposals(history: readonly ChatMessage[]) {
  let detailLength = 0;
  return history
    .flatMap(message => message.proposedActions)
    .reverse()
    .map(({ status, action }) => {
      detailLength += JSON.stringify(action).length;
      return detailLength <= MAX_PROPOSAL_DETAIL_LENGTH
        ? { status, ...action }
        : {
            status,
            kind: action.kind,
            name: 'name' in action ? action.name : undefined,
          };
    });
}

/** `history` is oldest first. The user's `message` is the last block of the last message. */
export function buildMessages(
  history: readonly ChatMessage[],
  message: string,
): MessageParam[] {
  const recentHistory = history.slice(-MAX_HISTORY_MESSAGES);
  const proposals = summarizeProposals(recentHistory);
  const blocks =
    proposals.length > 0
      ? [
          `From the app: your earlier proposals, newest first.\n${JSON.stringify(proposals)}`,
          message,
        ]
      : [message];
  return [
    ...recentHistory.map(({ role, text }) => ({
      role,
      content: truncateText(text, MAX_HISTORY_TEXT_LENGTH),
    })),
    { role: 'user', content: blocks.map(text => ({ type: 'text', text })) },
  ];
}
