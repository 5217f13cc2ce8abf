import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function Tick({ checked }: { checked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-[1.5px] ${checked ? 'border-bitters bg-bitters' : 'border-smoke'}`}
    >
      {checked && <Icon of={Check} tone="on-bitters" size={16} />}
    </View>
  );
}

interface Props extends Pick<
  RowProps,
  'title' | 'detail' | 'trailing' | 'disabled'
> {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({
  checked,
  onChange,
  trailing = null,
  ...row
}: Props) {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={checked}
      leading={<Tick checked={checked} />}
      trailing={trailing}
      onPress={() => onChange(!checked)}
    />
  );
}
