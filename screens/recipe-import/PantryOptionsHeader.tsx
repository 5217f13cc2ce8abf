import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { PantryOptions } from '../../shared/parsing/barAssistant/planPackImport';

interface Props {
  unmatchedCount: number;
  unusedCount: number;
  options: PantryOptions;
  onChange(options: PantryOptions): void;
}

export function PantryOptionsHeader({
  unmatchedCount,
  unusedCount,
  options,
  onChange,
}: Props) {
  const format = useFormat();
  return (
    <View className="gap-3 px-4 pb-2">
      <Text tone="smoke">
        Match each ingredient once, for every recipe. Products that you already
        have keep their own prices.
      </Text>
      {unmatchedCount + unusedCount > 0 && (
        <Card>
          <View className="-my-2">
            {unmatchedCount > 0 && (
              <CheckRow
                title={`Add ${format.count(unmatchedCount, 'unmatched ingredient')} to your Pantry`}
                detail="With the file’s strengths and prices. Otherwise they stay as free text, with no cost."
                checked={options.addsUnmatched}
                onChange={addsUnmatched =>
                  onChange({ ...options, addsUnmatched })
                }
              />
            )}
            {unusedCount > 0 && (
              <CheckRow
                title={`Add ${format.count(unusedCount, 'other ingredient')}`}
                detail="In the file, but in none of its recipes."
                checked={options.addsUnused}
                onChange={addsUnused => onChange({ ...options, addsUnused })}
              />
            )}
          </View>
        </Card>
      )}
    </View>
  );
}
