import { useContext, useEffect, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { ParentSheetContext } from '../../contexts/ParentSheetContext';
import {
  canPresentOver,
  dismissSheet,
  forgetSheet,
  presentSheet,
  useOverlays,
} from '../../stores/overlayStore';

/**
 * Keeps sheets in the stack order that iOS requires of modals: a sheet opens only
 * while its parent is topmost, and closes only after the sheets above it.
 */
export function useSheetPresentation(id: string, visible: boolean) {
  const parentId = useContext(ParentSheetContext);
  const sheet = useOverlays(state => state.sheets.find(item => item.id === id));
  const shouldPresent = useOverlays(
    state => visible && canPresentOver(state, parentId),
  );
  const shouldDismiss = useOverlays(
    state => !visible && state.sheets.at(-1)?.id === id,
  );

  useLayoutEffect(() => {
    if (shouldDismiss) {
      dismissSheet(id);
    }
  }, [id, shouldDismiss]);

  useEffect(() => {
    if (!shouldPresent) {
      return;
    }
    // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    presentSheet(id, parentId);
  }, [id, parentId, shouldPresent]);

  useEffect(() => () => forgetSheet(id), [id]);

  return { presented: sheet !== undefined, leaving: sheet?.leaving ?? false };
}
