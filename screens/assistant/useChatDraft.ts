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

const draftSchema = z.string();

/** The message being written. It stays stored on the phone until it has been answered. */
export function useChatDraft(onReply: (reply: ChatReply) => void) {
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
      onReply(reply);
      setText(null);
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
