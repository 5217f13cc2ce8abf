import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useDevice } from '../../contexts/DeviceContext';
import { useAiRequest } from '../../hooks/useAiRequest';
import { useNote } from '../../hooks/useNote';
import {
  type ChatReply,
  type ChatRequest,
  chatTextSchema,
} from '../../shared/api/chat';
import { RESULT_TTL_SECONDS } from '../../shared/api/credits';
import { dayOf } from '../../shared/bar/calendar';
import type { ChatHistory } from './useChatHistory';

const draftSchema = z.object({
  text: z.string(),
  /** Set once `text` has been sent. The id is valid for as long as the server may store its result. */
  request: z.object({ id: z.string(), expiresAt: z.number() }).optional(),
});

/** The message being written. It stays stored on the phone until it has been answered. */
export function useChatDraft(history: ChatHistory) {
  const { tag, decimalSeparator } = useDevice().locale;
  const [draft, saveDraft] = useNote('chatDraft', draftSchema);
  const { text = '', request } = draft ?? {};
  const setText = (newText: string) => saveDraft({ text: newText });
  const { sendRequest, cancelRequest, isPending, error } = useAiRequest<
    Omit<ChatRequest, 'requestId'>,
    ChatReply
  >('chat', { syncFirst: true });
  const parsedText = chatTextSchema.safeParse(text);
  const isBlank = text.trim() === '';

  async function sendMessage() {
    if (!parsedText.success) {
      return;
    }
    Keyboard.dismiss();
    const retry = request && request.expiresAt > Date.now() ? request : null;
    const expiresAt =
      retry?.expiresAt ?? Date.now() + RESULT_TTL_SECONDS * 1_000;
    const reply = await sendRequest(
      {
        message: parsedText.data,
        today: dayOf(new Date()),
        locale: { tag, decimalSeparator },
      },
      {
        storedId: retry?.id,
        storeId: id => saveDraft({ text, request: { id, expiresAt } }),
      },
    );
    if (reply) {
      history.addReply(reply);
      saveDraft(null);
    } else {
      // The server may have answered, and charged, just before a cancel or a lost connection.
      history.query.refetch();
    }
  }

  const appendLine = (line: string) =>
    setText(isBlank ? line : `${text.trimEnd()}\n${line}`);

  return {
    text,
    setText,
    appendLine,
    isValid: parsedText.success,
    validationError: isBlank ? undefined : parsedText.error?.issues[0]?.message,
    sendMessage,
    cancelRequest,
    isPending,
    requestError: error,
  };
}

export type ChatDraft = ReturnType<typeof useChatDraft>;
