import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { MenuPricing } from '../../shared/bar/menus';
import { pricedCostNote } from '../../shared/documents/menuWording';
import { COST_BASIS, costNote } from '../../shared/documents/wording';
import { AddDrinksRow } from './AddDrinksRow';

interface Props {
  figures: MenuPricing;
  onAdd(): void;
}

/** The foot of the menu's card. */
export function MenuTotals({ figures, onAdd }: Props) {
  const format = useFormat();
  const { cost, price } = figures;
  const priced = pricedCostNote(figures, format);
  return (
    <View className="gap-3 pb-4">
      <View className="rounded-b-card bg-card px-4 pb-1">
        <Row
          title="One of each"
          detail={`Cost ${format.cost(cost)}${priced && `, or ${priced}`}`}
          trailing={format.money(price, cost.currency)}
        />
        <AddDrinksRow onAdd={onAdd} />
      </View>
      <Text variant="caption">
        {COST_BASIS} {costNote(cost)}
      </Text>
    </View>
  );
}
