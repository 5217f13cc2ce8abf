import { askToConfirm } from '../../stores/overlayStore';

export const confirmDiscard = (message: string) =>
  askToConfirm({
    title: 'Discard this scan?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    danger: true,
  });
