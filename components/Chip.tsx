import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useIsReadOnly } from '../contexts/ReadOnlyContext';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** Given, it makes the chip a choice; left out, a plain button. */
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  disabled,
  spokenLabel,
}: Props) {
  const isDisabled = useIsReadOnly() || disabled;
  const tone = selected ? 'paper' : 'oak';
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`max-w-full py-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${selected ? 'border-stout bg-stout' : 'border-rim bg-card'}`}
      >
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        {icon && <Icon of={icon} tone={tone} size={14} />}
      </View>
    </Pressable>
  );
}

/** Chips that wrap onto more lines, under an optional label. */
export function ChipGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}) {
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      {!!label && <Text variant="caption">{label}</Text>}
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

interface ChipStripProps {
  /** Narrows the gaps, so that five short chips fit a small phone. */
  dense?: boolean;
  children: ReactNode;
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({ dense, children }: ChipStripProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName={`px-4 ${dense ? 'gap-1.5' : 'gap-2'}`}
    >
      {children}
    </ScrollView>
  );
}
