import { dequal } from 'dequal';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { FlagBadges } from '../../../components/products/FlagBadges';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { ShoppingItem } from '../../../shared/bar/eventShopping';
import {
  amountToBuy,
  caseNote,
  haveNote,
  neededAmount,
} from '../../../shared/documents/eventWording';
import { lineCost } from '../../../shared/documents/wording';

interface Props {
  item: ShoppingItem;
  onCount(item: ShoppingItem): void;
}

const FIGURES = 'my-1.5 max-w-[45%] items-end px-2.5 py-1';

function ShoppingItemRow({
  item,
  onCount,
  onTick,
}: Props & { onTick(itemId: string, ticked: boolean): void }) {
  const format = useFormat();
  const purpose =
    item.onlyFor.length > 0 ? `for ${item.onlyFor.join(', ')}` : 'needed';
  return (
    <View
      role="group"
      aria-label={item.name}
      className={item.flags.length > 0 ? 'pb-3' : ''}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CheckRow
            title={item.name}
            detail={[
              `${neededAmount(item, format)} ${purpose}`,
              haveNote(item, format),
              caseNote(item, format),
            ]
              .filter(Boolean)
              .join('\n')}
            checked={item.ticked}
            onChange={ticked => onTick(item.id, ticked)}
          />
        </View>
        <ToBuy item={item} onCount={onCount} />
      </View>
      <FlagBadges flags={item.flags} />
    </View>
  );
}

/** Compares props by value, since any change to the event rebuilds every item. */
export const BuyRow = memo(ShoppingItemRow, dequal);

function ToBuy({ item, onCount }: Props) {
  const format = useFormat();
  const amount = amountToBuy(item, format);
  const cost = lineCost(item.costToBuy, format);
  const figures = (
    <>
      <Text variant="strong" tabular className="text-right">
        {amount}
      </Text>
      <Text variant="caption" tabular>
        {cost}
      </Text>
    </>
  );
  return item.bottles === null ? (
    <View className={FIGURES}>{figures}</View>
  ) : (
    <Pressable
      role="button"
      aria-label={`To buy: ${amount}, ${cost}. Say what you already have of ${item.name}`}
      onPress={() => onCount(item)}
      className={`${FIGURES} min-w-24 rounded-field border border-rim active:opacity-60`}
    >
      {figures}
    </Pressable>
  );
}
