import { useMemo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../shared/bar/format';
import type { PriceAlert } from '../../shared/bar/priceAlerts';
import type { ChangedDrink, PriceChange } from '../../shared/bar/priceChange';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { VirtualList } from '../VirtualList';
import { ChangedDrinkRow } from './ChangedDrinkRow';
import { PriceAlertRow } from './PriceAlertRow';

export interface PriceReview {
  priceChange: PriceChange;
  alerts: readonly PriceAlert[];
  drinks: readonly ChangedDrink[];
}

type Item = { key: string } & (
  | { type: 'alert'; alert: PriceAlert }
  | { type: 'heading'; title: string }
  | { type: 'drink'; drink: ChangedDrink }
);

const buildItems = (
  { alerts, drinks }: PriceReview,
  format: Format,
): Item[] => {
  const alertItems = alerts.map((alert): Item => ({
    type: 'alert',
    key: `${alert.menu.id} ${alert.recipe.id}`,
    alert,
  }));
  const drinkItems = drinks.map((drink): Item => ({
    type: 'drink',
    key: drink.recipe.id,
    drink,
  }));
  const title = `${format.count(drinks.length, 'drink changes', 'drinks change')} cost`;
  return drinks.length > 0
    ? [...alertItems, { type: 'heading', key: 'heading', title }, ...drinkItems]
    : alertItems;
};

export function PriceChangeList({ review }: { review: PriceReview }) {
  const format = useFormat();
  const items = useMemo(() => buildItems(review, format), [review, format]);
  const { alerts, priceChange } = review;

  const renderItem = ({ item }: { item: Item }) =>
    item.type === 'heading' ? (
      <Text variant="heading" role="heading" className="pb-1 pt-5">
        {item.title}
      </Text>
    ) : (
      <View className="border-b border-rim">
        {item.type === 'alert' ? (
          <PriceAlertRow alert={item.alert} />
        ) : (
          <ChangedDrinkRow drink={item.drink} priceChange={priceChange} />
        )}
      </View>
    );

  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        alerts.length > 0 ? (
          <Notice
            accent="amber"
            message={`${format.count(alerts.length, 'menu item goes', 'menu items go')} over target.`}
          />
        ) : (
          <Notice accent="mint" message="This puts no menu item over target." />
        )
      }
    />
  );
}
