import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';
import { messageOf } from '../shared/api/failure';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  danger?: boolean;
  /** Marks the current choice in a menu of alternatives. */
  selected?: boolean;
  onPress(): void;
}

export interface Prompt {
  layout: 'menu' | 'question';
  title: string;
  message?: string;
  items: MenuItem[];
  cancelLabel?: string;
  onDismiss?(): void;
}

export interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

/** The open sheet that an overlay is drawn in, or null for the app's root. */
export type Host = string | null;

interface OverlayState {
  /** Presented sheets, the topmost last. */
  sheets: { id: string; leaving: boolean }[];
  prompt: (Prompt & { key: number; host: Host }) | null;
  toast: Toast | null;
  /** Of the focused screen, or 0 if it has no footer. */
  footerHeight: number;
}

export const useOverlays = create<OverlayState>(() => ({
  sheets: [],
  prompt: null,
  toast: null,
  footerHeight: 0,
}));

export const setFooterHeight = (footerHeight: number) =>
  useOverlays.setState({ footerHeight });

export const topHost = ({ sheets }: Pick<OverlayState, 'sheets'>): Host =>
  sheets.filter(sheet => !sheet.leaving).pop()?.id ?? null;

export const canPresentOver = (state: OverlayState, parentId: Host) =>
  topHost(state) === parentId && !state.sheets.some(sheet => sheet.leaving);

export const presentSheet = (id: string, parentId: Host) =>
  useOverlays.setState(state =>
    canPresentOver(state, parentId)
      ? { sheets: [...state.sheets, { id, leaving: false }] }
      : state,
  );

export const dismissSheet = (id: string) =>
  useOverlays.setState(({ sheets }) => ({
    sheets: sheets.map(sheet =>
      sheet.id === id ? { id, leaving: true } : sheet,
    ),
  }));

export const forgetSheet = (id: string) =>
  useOverlays.setState(({ sheets: all, prompt }) => {
    const sheets = all.filter(sheet => sheet.id !== id);
    return {
      sheets,
      prompt:
        prompt?.host === id ? { ...prompt, host: topHost({ sheets }) } : prompt,
    };
  });

let promptsShown = 0;

function showPrompt(prompt: Prompt) {
  const state = useOverlays.getState();
  if (state.prompt) {
    prompt.onDismiss?.();
  } else {
    useOverlays.setState({
      prompt: { ...prompt, key: ++promptsShown, host: topHost(state) },
    });
  }
}

/** A sheet of actions. The chosen one runs once the sheet has gone. */
export const showMenu = (
  title: string,
  items: (MenuItem | false)[],
  message?: string,
) =>
  showPrompt({
    layout: 'menu',
    title,
    message,
    items: items.filter(item => item !== false),
  });

interface Question extends Pick<Prompt, 'title' | 'message' | 'cancelLabel'> {
  confirmLabel: string;
  danger?: boolean;
}

export const askToConfirm = ({ confirmLabel, danger, ...question }: Question) =>
  new Promise<boolean>(resolve =>
    showPrompt({
      ...question,
      layout: 'question',
      items: [{ label: confirmLabel, danger, onPress: () => resolve(true) }],
      onDismiss: () => resolve(false),
    }),
  );

const GLANCE_MS = 3_000;
const READ_AND_ACT_MS = 9_000;
let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast | null) {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast });
  if (toast) {
    const stays = toast.action || toast.failed ? READ_AND_ACT_MS : GLANCE_MS;
    toastTimer = setTimeout(() => showToast(null), stays);
  }
}

export const showFailure = (error: unknown) =>
  showToast({ message: messageOf(error), failed: true });
