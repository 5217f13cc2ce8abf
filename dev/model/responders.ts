import type { Responder } from './replies';

export const RESPONDERS: Responder[] = [];
