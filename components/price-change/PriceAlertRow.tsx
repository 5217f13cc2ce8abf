import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { getPourCostPct, suggestedPrice } from '../../shared/bar/menus';
import { type PriceAlert, canReprice } from '../../shared/bar/priceAlerts';
import { Row } from '../Row';
import { TeamBadge } from '../TeamBadge';
import { Text } from '../Text';
import { CostChange } from './CostChange';

export function PriceAlertRow({ alert }: { alert: PriceAlert }) {
  const format = useFormat();
  const { menu, recipe, price, targetPct, oldCost, newCost } = alert;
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
          {!canReprice(alert) && (
            <Text variant="caption">
              Keeps its price, since part of its cost is missing.
            </Text>
          )}
          <TeamBadge teamId={menu.teamId} />
        </>
      }
      trailing={
        <View className="max-w-[45%] items-end">
          <Text variant="caption">Suggested</Text>
          <Text variant="heading" tabular>
            {format.cost(suggestedPrice(newCost, targetPct))}
          </Text>
          <Text variant="caption" tabular>
            now {format.money(price, menu.currency)}
          </Text>
        </View>
      }
    />
  );
}
