import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import type { Tone } from '../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'onLongPress'
> {
  title: string;
  /** Truncates `title`, for a name that its own screen shows in full. */
  truncateTitle?: boolean;
  /** Text, or anything else, under the title. */
  detail?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Text is set as a figure. A row that can be pressed shows a chevron unless this is given, or null. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?(): void;
}

const MAX_TITLE_LINES = 3;
const LAYOUT = 'min-h-12 flex-row items-center gap-3 py-2.5';

export function Row({
  title,
  truncateTitle,
  detail,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  ...pressable
}: RowProps) {
  const content = (
    <>
      {icon ? <Icon of={icon} tone={tone ?? 'bitters'} /> : leading}
      <View className="flex-1">
        <Text
          variant="strong"
          tone={tone}
          numberOfLines={truncateTitle ? MAX_TITLE_LINES : undefined}
        >
          {title}
        </Text>
        {typeof detail === 'string'
          ? detail !== '' && <Text variant="caption">{detail}</Text>
          : detail}
      </View>
      {typeof trailing === 'string' ? (
        <Text
          variant="strong"
          tone={tone}
          tabular
          className="max-w-[55%] text-right"
        >
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {onPress && trailing === undefined && (
        <Icon of={ChevronRight} tone="smoke" size={18} />
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress()}
      className={`${LAYOUT} active:opacity-60 ${pressable.disabled ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}
