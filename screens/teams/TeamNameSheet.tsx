import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSheetResult } from '../../hooks/useSheetResult';
import { teamNameSchema } from '../../shared/api/teams';
import { useRequestForm } from '../account/useRequestForm';

const schema = z.object({ name: teamNameSchema });

interface Props<Reply> {
  title: string;
  submitLabel: string;
  initialName?: string;
  hint?: string;
  saveName(name: string): Promise<Reply>;
  onDone(reply?: Reply): void;
}

/** Mount it to open it. */
export function TeamNameSheet<Reply>({
  title,
  submitLabel,
  initialName = '',
  hint,
  saveName,
  onDone,
}: Props<Reply>) {
  const { form, control, submit, busy, problem } = useRequestForm(
    schema,
    { name: initialName },
    async ({ name }): Promise<void> => finish(await saveName(name)),
  );
  const { sheet, finish } = useSheetResult(onDone, form.formState.isDirty);

  return (
    <Sheet
      {...sheet}
      title={title}
      footer={<Button label={submitLabel} busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label="Team name"
        placeholder="Your bar’s name"
        hint={hint}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {!!problem && <Notice accent="cherry" message={problem} />}
    </Sheet>
  );
}
