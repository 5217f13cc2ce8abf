import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { getPourCostPct } from '../../shared/bar/menus';
import {
  type PriceAlert,
  getSuggestedPrice,
} from '../../shared/bar/priceAlerts';
import type { PriceChange } from '../../shared/bar/priceChange';
import { Row } from '../Row';
import { TeamBadge } from '../TeamBadge';
import { Text } from '../Text';
import { CostChange } from './CostChange';

interface Props {
  alert: PriceAlert;
  priceChange: PriceChange;
}

export function PriceAlertRow({ alert, priceChange }: Props) {
  const format = useFormat();
  const { menu, recipe, price, targetPct } = alert;
  const oldCost = priceChange.before.getCost(recipe, menu.currency);
  const newCost = priceChange.after.getCost(recipe, menu.currency);
  const pourCost = format.pourCost(
    getPourCostPct(newCost, price),
    newCost.incomplete,
  );
  return (
    <Row
      title={recipe.name}
      detail={
        <>
          <Text variant="caption" numberOfLines={2}>
            {menu.name}
          </Text>
          <CostChange oldCost={oldCost} newCost={newCost} />
          <Text variant="caption" tone="amber">
            {pourCost} pour cost, target {format.percent(targetPct)}
          </Text>
          <TeamBadge teamId={menu.teamId} />
        </>
      }
      trailing={
        <View className="max-w-[45%] items-end">
          <Text variant="caption">Suggested</Text>
          <Text variant="heading" tabular>
            {format.cost(getSuggestedPrice(alert, priceChange))}
          </Text>
          <Text variant="caption" tabular>
            now {format.money(price, menu.currency)}
          </Text>
        </View>
      }
    />
  );
}
