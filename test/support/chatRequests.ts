import { randomUUID } from 'node:crypto';
import { createTextReply, createToolReply } from '../../dev/model/replies';
import type { ModelStandIn } from '../../dev/model/standIn';
import { PATHS } from '../../services/routes';
import type { ChatReply, ChatRequest } from '../../shared/api/chat';
import { add } from '../../shared/records/edits';
import type { BarRecord } from '../../shared/records/types';
import type { TestUser } from './testTeam';

export const sendChatMessage = (
  user: Pick<TestUser, 'phone'>,
  message: string,
  overrides: Partial<ChatRequest> = {},
) =>
  user.phone.api.post<ChatReply>(PATHS.chat, {
    body: {
      requestId: randomUUID(),
      message,
      today: '2027-06-01',
      locale: { tag: 'en-GB', decimalSeparator: '.' },
      ...overrides,
    },
  });

export async function syncRecords(
  { phone }: Pick<TestUser, 'phone'>,
  records: BarRecord[],
) {
  phone.state().commit(records.map(add));
  await phone.sync();
}

/** Makes the model call one tool for `user`. Returns what the model received, and the reply's proposals. */
export async function runChatTool(
  model: ModelStandIn,
  user: TestUser,
  name: string,
  input: object,
) {
  model.queuedReplies.push(
    createToolReply(name, input),
    createTextReply('Done.'),
  );
  const { assistantMessage } = await sendChatMessage(user, 'Go ahead');
  const block = model.requests.at(-1)?.messages.at(-1)?.content[0];
  if (typeof block !== 'object' || block.type !== 'tool_result') {
    throw new Error('The last model request did not end with a tool_result.');
  }
  const content = String(block.content);
  return {
    result: block.is_error ? undefined : JSON.parse(content),
    error: block.is_error ? content : undefined,
    proposals: assistantMessage.proposedActions,
  };
}
