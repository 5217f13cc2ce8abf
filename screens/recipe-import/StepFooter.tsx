import { View } from 'react-native';
import { Button } from '../../components/Button';

interface Props {
  nextLabel: string;
  isNextDisabled?: boolean;
  onNext(): void;
  onPrevious(): void;
}

export function StepFooter({
  nextLabel,
  isNextDisabled,
  onNext,
  onPrevious,
}: Props) {
  return (
    <View className="flex-row gap-2.5">
      <Button label="Previous" look="secondary" onPress={onPrevious} />
      <Button
        label={nextLabel}
        disabled={isNextDisabled}
        className="flex-1"
        onPress={onNext}
      />
    </View>
  );
}
