import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function TaskProgress({ label, progress, onCancel }: Props) {
  const palette = usePalette();
  const percent = Math.round(100 * progress);
  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={palette.bitters} />
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {label}
          </Text>
          <Text variant="caption" tabular>{`${percent}%`}</Text>
        </View>
        <View className="h-1.5 overflow-hidden rounded-full bg-well">
          <View
            className="h-full bg-bitters"
            style={{ width: `${percent}%` }}
          />
        </View>
      </View>
      <Button label="Cancel" look="secondary" compact onPress={onCancel} />
    </Card>
  );
}
