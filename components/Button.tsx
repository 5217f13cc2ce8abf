import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsLargeText } from '../hooks/useFontScale';
import { type Tone, usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  primary: ['bg-bitters', 'on-bitters'],
  secondary: ['border border-rim bg-card', 'stout'],
  danger: ['bg-cherry', 'on-bitters'],
  quiet: ['bg-transparent', 'bitters'],
} as const satisfies Record<string, [string, Tone]>;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** For a header or a card, where the full height would crowd. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, when the label alone is unclear. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  compact,
  busy,
  disabled,
  spokenLabel,
  className = '',
}: Props) {
  const [surface, tone] = LOOKS[look];
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70 ${compact ? 'min-h-11' : 'min-h-[50px]'} ${surface} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && !isLargeText && <Icon of={icon} tone={tone} size={18} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
