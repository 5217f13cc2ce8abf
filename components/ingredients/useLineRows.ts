import { useEffect, useRef } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useSettings } from '../../hooks/useLibrary';
import { newRowId } from '../../shared/records/drafts';
import type { SizeUnit } from '../../shared/records/enums';
import { type Toast, showToast, useOverlays } from '../../stores/overlayStore';
import { type HasLineValues, type Source, withSource } from './lineValues';

/** Shows toasts that leave with the editor, after which their Undo could do nothing. */
function useEditorToast() {
  const shown = useRef<Toast>(undefined);
  useEffect(
    () => () => {
      if (useOverlays.getState().toast === shown.current) {
        showToast(null);
      }
    },
    [],
  );
  return (toast: Toast) => {
    shown.current = toast;
    showToast(toast);
  };
}

/** The `lines` of the surrounding form, and the ways to change them. */
export function useLineRows() {
  const { unit: pouredIn } = useSettings();
  const toast = useEditorToast();
  const { control, getValues } = useFormContext<HasLineValues>();
  const { fields, append, insert, update, move, remove } = useFieldArray({
    control,
    name: 'lines',
  });

  /** Changes what the row at `index` pours, or adds a row with the cursor in its amount. */
  function put(index: number | undefined, source: Source, soldBy?: SizeUnit) {
    const unit = !soldBy || soldBy === 'ml' ? pouredIn : soldBy;
    if (index === undefined) {
      append(
        {
          line: { id: newRowId(), order: 0, ...source },
          quantity: { amount: '', unit },
        },
        { focusName: `lines.${fields.length}.quantity.amount` },
      );
      return;
    }
    const { line, quantity } = getValues(`lines.${index}`);
    update(index, {
      line: withSource(line, source),
      quantity: soldBy && !quantity.amount ? { amount: '', unit } : quantity,
    });
  }

  function toggleAtService(index: number) {
    const { line, quantity } = getValues(`lines.${index}`);
    const { atService, ...inBatch } = line;
    update(index, {
      line: atService ? inBatch : { ...line, atService: true },
      quantity,
    });
  }

  function removeWithUndo(index: number, name: string) {
    const { line, quantity } = getValues(`lines.${index}`);
    const row = { line, quantity: { ...quantity } };
    remove(index);
    toast({
      message: `Removed ${name}`,
      action: {
        label: 'Undo',
        onPress: () => insert(index, row, { shouldFocus: false }),
      },
    });
  }

  return { rows: fields, put, toggleAtService, move, remove: removeWithUndo };
}
