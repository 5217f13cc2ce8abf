import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Quantity } from '../../shared/bar/units';
import { Text } from '../Text';

const BEFORE_A_WORD = /\s(?=[a-z]{4})/;

interface Props {
  quantity: Quantity;
  /** For reading at arm's length. */
  large?: boolean;
  className: string;
}

/** A line's amount. A unit such as "barspoons" is set smaller, so that the column stays straight. */
export function Measure({ quantity, large, className }: Props) {
  const [figure, word] = useFormat().amount(quantity).split(BEFORE_A_WORD);
  return (
    <View
      className={`flex-row flex-wrap items-baseline ${large ? 'gap-x-2' : 'gap-x-1'} ${className}`}
    >
      <Text variant={large ? 'giant' : 'strong'} tone="bitters">
        {figure}
      </Text>
      {!!word && (
        <Text variant={large ? 'heading' : 'small'} tone="bitters">
          {word}
        </Text>
      )}
    </View>
  );
}
