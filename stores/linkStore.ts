import { create } from 'zustand';
import type { AppLink } from '../shared/parsing/links';

interface LinkState {
  /** Received from the operating system, and not yet opened. */
  incomingLink: AppLink | null;
  /** The link screen to restore when signing in remounts the navigator. */
  interruptedRoute: { name: string; params?: object } | null;
}

export const useLinkStore = create<LinkState>(() => ({
  incomingLink: null,
  interruptedRoute: null,
}));
