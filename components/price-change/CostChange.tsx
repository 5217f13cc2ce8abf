import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Cost } from '../../shared/bar/money';
import { lineCost } from '../../shared/documents/wording';
import { CostMark } from '../CostMark';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  oldCost: Cost;
  newCost: Cost;
}

export function CostChange({ oldCost, newCost }: Props) {
  const format = useFormat();
  const oldText = lineCost(oldCost, format);
  const newText = lineCost(newCost, format);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <View
        accessible
        role="group"
        aria-label={`Cost goes from ${oldText} to ${newText}`}
        className="max-w-full flex-row flex-wrap items-center gap-x-1"
      >
        <Text variant="caption" tabular>
          Cost {oldText}
        </Text>
        <Icon of={ArrowRight} tone="smoke" size={13} />
        <Text variant="label" tone="stout" tabular>
          {newText}
        </Text>
      </View>
      <CostMark cost={newCost} />
    </View>
  );
}
