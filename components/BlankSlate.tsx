import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, or where something went wrong. */
export function BlankSlate({ icon, title, message, children }: Props) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-card bg-well">
        <Icon of={icon} tone="bitters" size={32} />
      </View>
      <Text variant="figure" role="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="smoke" className="w-full max-w-80 text-center">
        {message}
      </Text>
      {!!children && (
        <View className="mt-3 w-full max-w-72 gap-2.5">{children}</View>
      )}
    </View>
  );
}
