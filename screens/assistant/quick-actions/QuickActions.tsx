import { useMemo, useState } from 'react';
import { Chip, ChipStrip } from '../../../components/Chip';
import { useFormat } from '../../../hooks/useFormat';
import { useFormFields } from '../../../hooks/useFormFields';
import { createQuickActions, type QuickAction } from './createQuickActions';
import { QuickActionSheet } from './QuickActionSheet';

interface Props {
  disabled: boolean;
  onMessage(message: string): void;
}

export function QuickActions({ disabled, onMessage }: Props) {
  const schemas = useFormFields();
  const format = useFormat();
  const actions = useMemo(
    () => createQuickActions(schemas, format),
    [schemas, format],
  );
  const [openAction, setOpenAction] = useState<QuickAction | null>(null);

  function handleDone(message?: string) {
    setOpenAction(null);
    if (message) {
      onMessage(message);
    }
  }

  return (
    <>
      <ChipStrip dense>
        {actions.map(action => (
          <Chip
            key={action.label}
            label={action.label}
            disabled={disabled}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </ChipStrip>
      {openAction && (
        <QuickActionSheet action={openAction} onDone={handleDone} />
      )}
    </>
  );
}
