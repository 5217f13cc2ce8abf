import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { showToast, type Toast } from '../../stores/overlayStore';
import { lift } from '../../theme/shadows';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Clears the tab bar, or one row of footer buttons. */
const MIN_CLEARANCE = 84;
const GAP = 8;

interface Props {
  toast: Toast;
  /** The height above the safe area that the toast must leave uncovered. */
  clearance: number;
}

export function ToastBar({ toast, clearance }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { message, failed, action } = toast;
  useAnnouncement(message);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + Math.max(MIN_CLEARANCE, clearance + GAP) }}
    >
      <View
        role={failed ? 'alert' : 'status'}
        className={`w-full max-w-md flex-row items-center rounded-field pl-4 ${failed ? 'bg-cherry' : 'bg-stout'}`}
        style={lift.high}
      >
        <Text
          variant="label"
          tone="paper"
          numberOfLines={5}
          className="my-3 flex-1"
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
            className="min-h-11 justify-center pl-3 pr-1 active:opacity-60"
          >
            <Text variant="strong" tone="paper" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
        <IconButton
          icon={X}
          label="Dismiss message"
          look="bare"
          tone="paper"
          onPress={() => showToast(null)}
        />
      </View>
    </View>
  );
}
