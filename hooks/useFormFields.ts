import { useDevice } from '../contexts/DeviceContext';
import { memoByValue } from '../shared/bar/memo';
import { createFormFields } from '../shared/parsing/formFields';

const fieldsFor = memoByValue(createFormFields);

/** Schemas that read what people type, by the phone's decimal separator. */
export const useFormFields = () =>
  fieldsFor(useDevice().locale.decimalSeparator);
