import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Martini from 'lucide-react-native/icons/martini';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { COMPACT_MAX_FONT_SCALE } from '../contexts/MaxFontScaleContext';
import { lift } from '../theme/shadows';
import type { LibraryTabs } from './types';

const ICONS: Record<keyof LibraryTabs, LucideIcon> = {
  Recipes: Martini,
  Lists: BookOpen,
  Preps: FlaskConical,
};
const SLIDE = { duration: 180 };
const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, bottom: 0 },
});

/** The tab bar: a pill that floats over the list, with a marker that slides to the open tab. */
export function PillTabs({ state, navigation, insets }: BottomTabBarProps) {
  const share = 100 / state.routes.length;
  const offset = state.index * share;
  const slide = useAnimatedStyle(
    () => ({ left: withTiming(`${offset}%` as const, SLIDE) }),
    [offset],
  );

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + 12 }}
    >
      <View
        className="w-full max-w-md rounded-full border border-rim bg-card p-1.5"
        style={lift.high}
      >
        <View role="tablist" className="flex-row">
          <Animated.View style={[styles.marker, { width: `${share}%` }, slide]}>
            <View className="flex-1 rounded-full bg-bitters" />
          </Animated.View>
          {state.routes.map(({ key, name }, index) => {
            const open = index === state.index;
            const tone = open ? 'on-bitters' : 'smoke';
            const press = () => {
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            };
            return (
              <Pressable
                key={key}
                role="tab"
                aria-selected={open}
                aria-label={name}
                onPress={press}
                className="h-12 flex-1 flex-row items-center justify-center gap-1.5 active:opacity-70"
              >
                <Icon
                  of={ICONS[name as keyof LibraryTabs]}
                  tone={tone}
                  size={18}
                />
                <Text
                  variant="label"
                  tone={tone}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {name}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
