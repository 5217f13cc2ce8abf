import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat';
import { useFormFields } from '../../hooks/useFormFields';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { prepsNamedBy, wouldContainItself } from '../../shared/bar/nesting';
import type { Line, Prep } from '../../shared/records/types';
import { prepFormSchema, prepValues } from './prepValues';

/** `opened` is the prep as it was when the editor opened. */
export function usePrepForm(opened: Prep) {
  const library = useLibrary();
  const saveRecord = useSaveRecord(opened);
  const form = useForm({
    resolver: zodResolver(prepFormSchema(useFormFields())),
    defaultValues: prepValues(opened, useFormat()),
  });

  // The picker offers no loop, but another prep can change after a line is picked.
  const loops = (line: Line) =>
    prepsNamedBy([line], library.prep).some(inner =>
      wouldContainItself(opened.id, inner, library),
    );

  const submitForm = (onSaved: (saved: Prep) => void) =>
    form.handleSubmit(fields => {
      const looping = fields.lines.findIndex(loops);
      if (looping >= 0) {
        form.setError(
          `lines.${looping}.quantity.amount`,
          { message: 'A prep can’t contain itself. Remove or replace this' },
          { shouldFocus: true },
        );
        return;
      }
      const saved = saveRecord(fields);
      if (saved) {
        onSaved(saved);
      }
    })();

  return { form, submitForm };
}
