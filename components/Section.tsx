import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: Props) {
  return (
    <View className="gap-2.5">
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {!!note && <Text variant="caption">{note}</Text>}
      </View>
      {children}
    </View>
  );
}
