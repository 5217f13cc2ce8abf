import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { type MenuItem, showMenu } from '../stores/overlayStore';
import { usePalette } from '../theme/usePalette';
import { DragGrip } from './DragGrip';
import { landingIndex } from './landingIndex';

interface Props<Item> {
  items: readonly Item[];
  nameOf(item: Item): string;
  onMove(from: number, to: number): void;
  /** Offered under Move up and Move down when the grip is tapped. */
  actionsFor?(item: Item, index: number): (MenuItem | false)[];
  /** What stands beside the grip. */
  renderItem(item: Item, index: number): ReactNode;
}

type Drag = { from: number; to: number; by: number; height: number } | null;

/** A drag does not scroll, so longer lists also offer every position in a menu. */
const MIN_ITEMS_FOR_DESTINATIONS = 4;
const MAKE_WAY = { duration: 140 };

/** Rows to put in order, by dragging a grip or from its menu. It fills a card that has no side padding. */
export function ReorderList<Item extends { id: string }>({
  items,
  nameOf,
  onMove,
  actionsFor,
  renderItem,
}: Props<Item>) {
  const drag = useSharedValue<Drag>(null);
  const heights = useRef(new Map<string, number>());

  // A dropped row stays where it was let go until the new order is drawn.
  const order = items.map(item => item.id).join();
  useLayoutEffect(() => drag.set(null), [drag, order]);

  function dragOf(from: number, by: number) {
    const all = items.map(item => heights.current.get(item.id) ?? 0);
    return {
      from,
      by,
      to: landingIndex(all, from, by),
      height: all[from] ?? 0,
    };
  }

  function drop(from: number, by: number) {
    const { to } = dragOf(from, by);
    if (to !== from) {
      onMove(from, to);
    }
    // The order may stay as it was, such as when saving it fails.
    requestAnimationFrame(() => drag.set(null));
  }

  const showDestinations = (item: Item, fromIndex: number) =>
    showMenu(
      `Move ${nameOf(item)}`,
      items.map(
        (target, toIndex) =>
          toIndex !== fromIndex && {
            label: `${toIndex < fromIndex ? 'Before' : 'After'} ${nameOf(target)}`,
            onPress: () => onMove(fromIndex, toIndex),
          },
      ),
    );

  const offerActions = (item: Item, index: number) =>
    showMenu(nameOf(item), [
      index > 0 && {
        label: 'Move up',
        icon: ArrowUp,
        onPress: () => onMove(index, index - 1),
      },
      index < items.length - 1 && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => onMove(index, index + 1),
      },
      items.length >= MIN_ITEMS_FOR_DESTINATIONS && {
        label: 'Choose a position',
        icon: ArrowUpDown,
        onPress: () => showDestinations(item, index),
      },
      ...(actionsFor?.(item, index) ?? []),
    ]);

  return (
    <View role="list">
      {items.map((item, index) => (
        <MovingRow
          key={item.id}
          index={index}
          drag={drag}
          onHeight={height => heights.current.set(item.id, height)}
        >
          <DragGrip
            label={`Move or change ${nameOf(item)}`}
            onTap={() => offerActions(item, index)}
            onDrag={by => drag.set(dragOf(index, by))}
            onDrop={by => drop(index, by)}
          />
          <View className="flex-1">{renderItem(item, index)}</View>
        </MovingRow>
      ))}
    </View>
  );
}

interface RowProps {
  index: number;
  drag: SharedValue<Drag>;
  onHeight(height: number): void;
  children: ReactNode;
}

function MovingRow({ index, drag, onHeight, children }: RowProps) {
  const { well } = usePalette();
  const motion = useAnimatedStyle(() => {
    const now = drag.get();
    const held = now?.from === index;
    let translateY = now?.by ?? 0;
    if (now && !held) {
      const down = Number(index >= now.to && index < now.from);
      const up = Number(index <= now.to && index > now.from);
      translateY = withTiming((down - up) * now.height, MAKE_WAY);
    }
    return {
      zIndex: held ? 1 : 0,
      backgroundColor: held ? well : 'transparent',
      transform: [{ translateY }],
    };
  });

  return (
    <Animated.View
      role="listitem"
      style={motion}
      onLayout={event => onHeight(event.nativeEvent.layout.height)}
    >
      {index > 0 && <View className="mx-4 h-px bg-rim" />}
      <View className="flex-row pr-4">{children}</View>
    </Animated.View>
  );
}
