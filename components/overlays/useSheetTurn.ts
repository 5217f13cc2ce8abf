import { useEffect, useLayoutEffect } from 'react';
import {
  dismissSheet,
  forgetSheet,
  presentSheet,
  useOverlays,
} from '../../stores/overlayStore';

/**
 * Where a sheet stands. iOS drops a modal that opens while another is closing,
 * so a sheet that wants to be seen waits here for any leaving one to go.
 */
export function useSheetTurn(id: string, wanted: boolean) {
  const sheet = useOverlays(state => state.sheets.find(item => item.id === id));
  const waiting = useOverlays(
    state => wanted && state.sheets.some(item => item.leaving),
  );
  const presented = sheet !== undefined;

  useLayoutEffect(() => {
    if (presented && !wanted) {
      dismissSheet(id);
    }
  }, [id, presented, wanted]);

  useEffect(() => {
    if (wanted && !waiting) {
      presentSheet(id);
    }
  }, [id, wanted, waiting]);

  useEffect(() => () => forgetSheet(id), [id]);

  return { presented, leaving: sheet?.leaving ?? false };
}
