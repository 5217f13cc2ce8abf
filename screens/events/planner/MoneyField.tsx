import { type FieldPath, useFormContext, useWatch } from 'react-hook-form';
import type { FieldProps } from '../../../components/Field';
import { FormField } from '../../../components/FormField';
import { useFormat } from '../../../hooks/useFormat';
import type { EventValues } from './eventValues';

interface Props extends Pick<FieldProps, 'label' | 'placeholder' | 'trailing'> {
  name: FieldPath<EventValues>;
}

/** A sum in a row of the planner, in the event's currency. */
export function MoneyField(props: Props) {
  const { control } = useFormContext<EventValues>();
  const sign = useFormat().currencySign(
    useWatch({ control, name: 'currency' }),
  );
  return (
    <FormField
      {...props}
      control={control}
      hideLabel
      leading={sign}
      inputMode="decimal"
      selectTextOnFocus
      className="flex-[3]"
    />
  );
}
