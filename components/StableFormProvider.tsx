import { useState } from 'react';
import {
  type FieldValues,
  FormProvider,
  type FormProviderProps,
} from 'react-hook-form';

/**
 * A FormProvider whose context never changes, so that a long form isn't rendered again after
 * mounting and on submit. Its descendants must read the form's state with `useFormState`.
 */
export function StableFormProvider<Values extends FieldValues, Output>(
  props: FormProviderProps<Values, unknown, Output>,
) {
  const [initialFormState] = useState(props.formState);
  return <FormProvider {...props} formState={initialFormState} />;
}
