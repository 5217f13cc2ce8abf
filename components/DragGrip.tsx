import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type RefObject, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLatestRef } from '../hooks/useLatestRef';
import { Icon } from './Icon';

interface Handlers {
  onTap(): void;
  onDrag(translationY: number): void;
  onDrop(translationY: number): void;
}

interface GripViewProps {
  label: string;
  handlersRef: RefObject<Handlers>;
}

/** Memoized, so that a change to one row does not rebuild every row's gesture. */
const GripView = memo(({ label, handlersRef }: GripViewProps) => {
  // Letting go of a mouse drag also counts as a press.
  const isDragging = useRef(false);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-6, 6])
    .onUpdate(({ translationY }) => {
      isDragging.current = true;
      handlersRef.current.onDrag(translationY);
    })
    .onEnd(({ translationY }, finished) => {
      handlersRef.current.onDrop(finished ? translationY : 0);
      requestAnimationFrame(() => {
        isDragging.current = false;
      });
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => isDragging.current || handlersRef.current.onTap()}
          className="max-h-16 min-h-11 w-11 grow items-center justify-center active:opacity-60"
        >
          <Icon of={GripVertical} tone="smoke" size={18} />
        </Pressable>
      </View>
    </GestureDetector>
  );
});

export function DragGrip({ label, ...handlers }: Handlers & { label: string }) {
  const handlersRef = useLatestRef(handlers);
  return <GripView label={label} handlersRef={handlersRef} />;
}
