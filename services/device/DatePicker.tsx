import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';
import type { DatePickerProps } from './types';

/** iOS has a control that sits in a form. Android has a dialog, which the written date opens. */
export function DatePicker({
  label,
  value,
  onChange,
  children,
}: DatePickerProps) {
  const options = {
    value,
    mode: 'date',
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;
  return Platform.OS === 'ios' ? (
    <NativePicker {...options} display="compact" accessibilityLabel={label} />
  ) : (
    <Pressable
      role="button"
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(options)}
      className="min-h-11 flex-1 justify-center active:opacity-60"
    >
      {children}
    </Pressable>
  );
}
