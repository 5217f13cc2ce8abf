import { useState } from 'react';
import { askToDiscard } from './useLeaveGuard';

/**
 * For a sheet that is mounted to get one answer. `onDone` runs once it has left,
 * with nothing if it was closed. Spread `sheet` on the Sheet.
 */
export function useSheetResult<Result>(
  onDone: (result?: Result) => void,
  unsaved = false,
) {
  const [outcome, setOutcome] = useState<{ result?: Result }>();
  const finish = (result?: Result) =>
    setOutcome(earlier => earlier ?? { result });

  return {
    finish,
    sheet: {
      visible: !outcome,
      onHidden: () => onDone(outcome?.result),
      async onClose() {
        if (!unsaved || (await askToDiscard())) {
          finish();
        }
      },
    },
  };
}
