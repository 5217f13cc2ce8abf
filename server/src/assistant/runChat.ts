import type { ChatMessage } from '../../../shared/api/chat';
import { ModelException } from '../model/model.exception';
import type { ModelTaskRunner } from '../model/runToolLoop';
import { buildMessages } from './buildMessages';
import type { ChatContext } from './chatContext';
import { buildSystemPrompt } from './systemPrompt';
import { bindProposalTools, bindReadTools } from './tools/bindChatTools';
import { ProposalCollector } from './tools/proposalHandlers';

/** NUL and unpaired surrogates, which PostgreSQL can't store. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Answers one message. Reads only `context` and writes nothing. `history` is oldest first. */
export async function runChat(
  runTask: ModelTaskRunner,
  context: ChatContext,
  message: string,
  history: readonly ChatMessage[] = [],
) {
  const collector = new ProposalCollector(context);
  const outcome = await runTask({
    system: buildSystemPrompt(context),
    messages: buildMessages(history, message),
    tools: [...bindReadTools(context), ...bindProposalTools(collector)],
  });
  const text = outcome.text.replace(UNSTORABLE_CHARACTERS, '').trim();
  if (!text) {
    throw new ModelException('invalidReply', 'The reply had no storable text.');
  }
  return { text, proposals: collector.proposals };
}
