import type { Responder } from './replies';
import { respondToResearch } from './researchResponder';

export const RESPONDERS: Responder[] = [respondToResearch];
