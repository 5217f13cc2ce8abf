import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Accent, TINTS } from '../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  accent?: Accent;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A banner: tonic for notes and offline, amber for what is incomplete, cherry for errors. */
export function Notice({ message, accent = 'tonic', icon, action }: Props) {
  const warns = accent === 'amber' || accent === 'cherry';
  useAnnouncement(accent === 'cherry' ? message : undefined);
  return (
    <View
      role={accent === 'cherry' ? 'alert' : undefined}
      className={`flex-row items-center gap-2.5 rounded-field px-3.5 ${TINTS[accent]}`}
    >
      <Icon
        of={icon ?? (warns ? TriangleAlert : Info)}
        tone={accent}
        size={18}
      />
      <Text variant="caption" tone={accent} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center active:opacity-60"
        >
          <Text variant="label" tone={accent} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
