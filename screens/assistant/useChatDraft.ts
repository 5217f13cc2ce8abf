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
import { dayOf } from '../../shared/bar/calendar';
import type { ChatHistory } from './useChatHistory';

const draftSchema = z.string();

/** The message being written. It stays stored on the phone until it has been answered. */
export function useChatDraft(history: ChatHistory) {
  const { tag, decimalSeparator } = useDevice().locale;
  const [text = '', setText] = useNote('chatDraft', draftSchema);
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
    const reply = await sendRequest({
      message: parsedText.data,
      today: dayOf(new Date()),
      locale: { tag, decimalSeparator },
    });
    if (reply) {
      history.addReply(reply);
      setText(null);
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
