import { Pressable, View } from 'react-native';
import { type Accent, TINTS } from '../theme/usePalette';
import { Text } from './Text';

interface Props {
  label: string;
  accent: Accent;
  /** Makes it a button, such as a flag that fixes what it names. */
  onPress?(): void;
  spokenLabel?: string;
}

export function Badge({ label, accent, onPress, spokenLabel }: Props) {
  const badge = (
    <View className={`max-w-full rounded-lg px-2 py-0.5 ${TINTS[accent]}`}>
      <Text variant="small" tone={accent}>
        {label}
      </Text>
    </View>
  );
  // The negative margin gives a thumb 44 px to hit without making the row taller.
  return onPress ? (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      className="-my-3 max-w-full py-3 active:opacity-60"
    >
      {badge}
    </Pressable>
  ) : (
    badge
  );
}
