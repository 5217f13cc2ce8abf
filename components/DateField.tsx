import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { dateOf, dayOf, writtenDate } from '../shared/bar/calendar';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** A day, such as "2027-06-12". */
  value: string;
  onChange(day: string): void;
}

export function DateField({ label, value, onChange }: Props) {
  const { DatePicker, locale } = useDevice();
  const date = dateOf(value);
  return (
    <View className="gap-1">
      <Text variant="caption">{label}</Text>
      <View className="min-h-[46px] flex-row items-center gap-2 rounded-field border border-rim bg-card px-3">
        <Icon of={CalendarDays} tone="smoke" size={18} />
        <DatePicker
          label={label}
          value={date}
          onChange={picked => onChange(dayOf(picked))}
        >
          <Text tone="stout">{writtenDate(date, locale.tag)}</Text>
        </DatePicker>
      </View>
    </View>
  );
}
