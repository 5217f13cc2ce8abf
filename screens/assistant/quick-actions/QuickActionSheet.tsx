import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetResult } from '../../../hooks/useSheetResult';
import type { QuickAction } from './createQuickActions';
import { RecordNameField } from './RecordNameField';

interface Props {
  action: QuickAction;
  onDone(message?: string): void;
}

/** Mount it to open it. */
export function QuickActionSheet({ action, onDone }: Props) {
  const fields = Object.entries(action.fields);
  const schema = z.object(
    Object.fromEntries(fields.map(([name, field]) => [name, field.schema])),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      fields.map(([name, field]) => [name, field.initialValue ?? '']),
    ),
  });
  const { sheet, finish } = useSheetResult(onDone, formState.isDirty);
  const submitForm = handleSubmit(values =>
    finish(action.buildMessage(values)),
  );

  return (
    <Sheet
      {...sheet}
      title={action.title}
      footer={<Button label="Write message" onPress={submitForm} />}
    >
      {fields.map(
        ([name, { label, recordKind, placeholder, unit, inputMode }]) =>
          recordKind ? (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <RecordNameField
                  label={label}
                  kind={recordKind}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          ) : (
            <FormField
              key={name}
              control={control}
              name={name}
              label={label}
              placeholder={placeholder}
              trailing={unit}
              inputMode={inputMode}
              selectTextOnFocus={inputMode !== undefined}
            />
          ),
      )}
      <Text variant="caption">
        You can edit the message first. No credit is used until you send it.
      </Text>
    </Sheet>
  );
}
