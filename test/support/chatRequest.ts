import { randomUUID } from 'node:crypto';
import type { ChatRequest } from '../../shared/api/chat';

export const createChatRequest = (message = 'Hello'): ChatRequest => ({
  requestId: randomUUID(),
  message,
  today: '2027-03-01',
  locale: { tag: 'en-GB', decimalSeparator: '.' },
});
