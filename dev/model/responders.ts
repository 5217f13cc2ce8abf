import { respondToChat } from './chat/chatResponder';
import type { Responder } from './replies';
import { respondToResearch } from './researchResponder';
import { respondToScan } from './scanResponder';

export const RESPONDERS: Responder[] = [
  respondToChat,
  respondToScan,
  respondToResearch,
];
