import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { askToConfirm } from '../stores/overlayStore';

export const askToDiscard = () =>
  askToConfirm({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** Asks before a screen with unsaved work is left. Call the result after saving, to leave freely. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await askToDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
