import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../contexts/MaxFontScaleContext';
import type { Accent } from '../theme/usePalette';
import { Card } from './Card';
import { Text } from './Text';

export interface Figure {
  value: string;
  label: string;
  /** Colours the label, for a figure that needs a second look. */
  accent?: Accent;
}

interface Props {
  figures: (Figure | false)[];
  /** True in a footer, where large text would leave no room for the form. */
  isPinned?: boolean;
}

/** A screen's headline figures, side by side. Ones that don't fit wrap rather than shrink. */
export function FigureStrip({ figures, isPinned }: Props) {
  return (
    <Card className="py-3">
      <View className="flex-row flex-wrap gap-y-2 overflow-hidden">
        {figures
          .filter(figure => figure !== false)
          .map(({ value, label, accent }, index) => (
            <View
              key={index}
              accessible
              role="group"
              aria-label={`${value} ${label}`}
              className="-ml-px min-w-[26%] max-w-full grow items-center border-l border-rim px-2"
            >
              <Text
                {...(isPinned && { maxFontSizeMultiplier: 1 })}
                variant="figure"
                className="text-center"
              >
                {value}
              </Text>
              <Text
                {...(isPinned && {
                  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
                })}
                variant="caption"
                tone={accent}
                className="text-center"
              >
                {label}
              </Text>
            </View>
          ))}
      </View>
    </Card>
  );
}
