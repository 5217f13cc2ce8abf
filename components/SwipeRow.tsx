import Trash from 'lucide-react-native/icons/trash';
import {
  memo,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestRef } from '../hooks/useLatestRef';
import { showMenu } from '../stores/overlayStore';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** The record on show. A recycled row starts afresh when it changes. */
  id: string;
  name: string;
  onPress(): void;
  onDelete(): void;
  deleteLabel?: string;
  /** Turns off every way to delete. The row still opens. */
  readOnly?: boolean;
  /** Content with no press of its own. */
  children: ReactNode;
  /** Controls that slide with the row but take their own touches. */
  beside?: ReactNode;
  below?: ReactNode;
}

const SLOP = 14;
const DELETE_AT = 120;
const SETTLE = { duration: 160 };
const styles = StyleSheet.create({ slider: { flexDirection: 'row' } });

const Backdrop = memo(({ label }: { label: string }) => (
  <View
    aria-hidden
    className="my-1.5 ml-3 w-full flex-row items-center gap-2 rounded-field bg-cherry pl-4"
  >
    <Icon of={Trash} tone="on-bitters" />
    <Text variant="strong" tone="on-bitters">
      {label}
    </Text>
  </View>
));

/** A row that opens on a tap, and is deleted by a swipe left, a long press or a screen reader's action. */
export function SwipeRow({
  id,
  name,
  onPress,
  onDelete,
  deleteLabel = 'Delete',
  readOnly = false,
  children,
  beside,
  below,
}: Props) {
  // The backdrop is off screen at rest, so it is not mounted until the first swipe.
  const [hasBackdrop, setHasBackdrop] = useState(false);
  const offset = useSharedValue(0);
  useLayoutEffect(() => offset.set(0), [id, offset]);
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset],
  );

  // Letting go of a mouse after a swipe also counts as a click, which comes before any timer.
  const swiping = useSharedValue(false);
  const onDeleteRef = useLatestRef(onDelete);
  const finishSwipe = useCallback(
    (shouldDelete: boolean) => {
      setTimeout(() => swiping.set(false), 0);
      if (shouldDelete) {
        onDeleteRef.current();
      }
    },
    [onDeleteRef, swiping],
  );

  // Memoised, so that recycling a row doesn't send new worklets to the UI thread.
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(!readOnly)
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => {
          scheduleOnRN(setHasBackdrop, true);
        })
        .onUpdate(({ translationX }) => {
          swiping.set(true);
          offset.set(Math.min(translationX, -1));
        })
        .onEnd(({ translationX }, completed) => {
          offset.set(withTiming(0, SETTLE));
          scheduleOnRN(finishSwipe, completed && translationX < -DELETE_AT);
        }),
    [offset, readOnly, finishSwipe, swiping],
  );

  const deleteProps: PressableProps = {
    accessibilityActions: [{ name: 'delete', label: deleteLabel }],
    onAccessibilityAction: () => onDelete(),
    onLongPress: () =>
      swiping.get() ||
      showMenu(name, [
        { label: deleteLabel, icon: Trash, danger: true, onPress: onDelete },
      ]),
  };

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        <Animated.View style={[styles.slider, slide]}>
          <View className="w-full">
            <View className="flex-row items-center gap-3">
              <Pressable
                role="button"
                {...(!readOnly && deleteProps)}
                onPress={() => swiping.get() || onPress()}
                className="flex-1 active:opacity-60"
              >
                {children}
              </Pressable>
              {beside}
            </View>
            {below}
          </View>
          {hasBackdrop && <Backdrop label={deleteLabel} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
