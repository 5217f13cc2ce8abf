import { randomUUID } from 'node:crypto';
import { createTextReply, createToolReply } from '../../dev/model/replies';
import type { ModelStandIn } from '../../dev/model/standIn';
import { PATHS } from '../../services/routes';
import type { ChatReply, ChatRequest } from '../../shared/api/chat';
import { newList } from '../../shared/bar/listEdits';
import { add } from '../../shared/records/edits';
import type { Settings } from '../../shared/records/settings';
import type { BarRecord } from '../../shared/records/types';
import type { syncPhone } from './syncPhone';

export interface ChatUser {
  phone: ReturnType<typeof syncPhone>;
}

export const createChatRequest = (message = 'Hello'): ChatRequest => ({
  requestId: randomUUID(),
  message,
  today: '2027-06-01',
  locale: { tag: 'en-GB', decimalSeparator: '.' },
});

export const sendChatMessage = (
  user: ChatUser,
  message: string,
  overrides: Partial<ChatRequest> = {},
) =>
  user.phone.api.post<ChatReply>(PATHS.chat, {
    body: { ...createChatRequest(message), ...overrides },
  });

export const updateSettings = (user: ChatUser, settings: Partial<Settings>) =>
  user.phone.api.patch(PATHS.account, { body: settings });

export async function syncRecords({ phone }: ChatUser, records: BarRecord[]) {
  phone.state().commit(records.map(add));
  await phone.sync();
}

/** Makes the model call one tool for `user`. Returns what the model received, and the reply's proposals. */
export async function runChatTool(
  model: ModelStandIn,
  user: ChatUser,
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

/** Syncs `records` and a menu named "Everything" that lists all their recipes. */
export async function syncWithFullMenu(user: ChatUser, records: BarRecord[]) {
  const menu = newList(
    {
      name: 'Everything',
      kind: 'menu',
      currency: 'GBP',
      targetPourCostPct: '20',
    },
    records
      .filter(record => record.entity === 'recipe')
      .map(recipe => recipe.id),
  );
  await updateSettings(user, { currency: menu.currency });
  await syncRecords(user, [...records, menu]);
}

/** For a `largeLibrary` that was synced by `syncWithFullMenu`. */
export const LARGE_LIBRARY_MESSAGES = {
  Menu: 'Create a menu with an alcohol-free option, around gin',
  Batch: 'Batch Negroni for 20 serves',
  Price: 'Suggest menu prices for a 20% pour cost',
  Prep: 'Create a house prep: Ginger syrup',
  Event: 'Plan an event for 100 guests',
  'Full menu review': 'Review Everything',
  'Full menu pricing': 'Price Everything at 18%',
  'Full menu event': 'Plan an event for 100 guests with Everything',
};
