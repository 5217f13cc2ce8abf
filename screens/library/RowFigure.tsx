import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

interface Props {
  value: string;
  label: string;
  /** Badges to go under it. */
  children: ReactNode;
}

export function RowFigure({ value, label, children }: Props) {
  return (
    <View className="max-w-[45%] items-end">
      <Text variant="strong" tabular>
        {value}
      </Text>
      <View className="items-end gap-0.5">
        <Text variant="caption">{label}</Text>
        {children}
      </View>
    </View>
  );
}
