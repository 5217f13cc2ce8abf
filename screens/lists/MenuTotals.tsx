import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { MenuFigures } from '../../shared/bar/menus';
import { COST_BASIS, costNote } from '../../shared/documents/wording';

/** The foot of the menu's card. */
export function MenuTotals({ figures }: { figures: MenuFigures }) {
  const format = useFormat();
  const { cost, pricedCost, price, unpricedCount } = figures;
  const leftOut =
    price && unpricedCount > 0
      ? `, or ${format.cost(pricedCost)} without the ${format.count(unpricedCount, 'unpriced drink')}`
      : '';
  return (
    <View className="gap-3 pb-4">
      <View className="rounded-b-card bg-card px-4 pb-1">
        <Row
          title="One of each"
          detail={`Cost ${format.cost(cost)}${leftOut}`}
          trailing={format.money(price, cost.currency)}
        />
      </View>
      <Text variant="caption">
        {COST_BASIS} {costNote(cost)}
      </Text>
    </View>
  );
}
