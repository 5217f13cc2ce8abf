import { Pressable, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../contexts/MaxFontScaleContext';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  /** Each choice's value and the word for it, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-well px-1"
    >
      {(Object.keys(options) as Value[]).map(option => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="shrink grow py-1 active:opacity-60"
        >
          <View
            className={`min-h-9 grow justify-center rounded-full border px-2.5 ${option === value ? 'border-rim bg-card' : 'border-well bg-well'}`}
          >
            <Text
              variant="label"
              tone={option === value ? 'stout' : 'smoke'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              className="text-center"
            >
              {options[option]}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
