import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../components/Card';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLibrary } from '../../hooks/useLibrary';
import { getMenuPricing } from '../../shared/bar/menus';
import type { DrinkList } from '../../shared/records/types';
import { DrinkRows } from './DrinkRows';
import { MenuRow } from './MenuRow';
import { MenuSummary } from './MenuSummary';
import { MenuTotals } from './MenuTotals';
import { useMenuPrices } from './useMenuPrices';

interface Props {
  menu: DrinkList;
  heading: ReactNode;
  onAdd(): void;
  onEditTarget(): void;
}

export function MenuDrinks({ menu, heading, onAdd, onEditTarget }: Props) {
  const figures = getMenuPricing(menu, useLibrary());
  const { typed, pricing } = useMenuPrices(menu.id);
  useLeaveGuard(figures.drinks.some(({ entry }) => typed.get(entry.id)?.error));

  return (
    <DrinkRows
      data={figures.drinks}
      ListHeaderComponent={
        <View className="gap-3 pb-2.5">
          {heading}
          <MenuSummary
            figures={figures}
            currency={menu.currency}
            targetPct={menu.targetPourCostPct}
            pricing={pricing}
            onEditTarget={onEditTarget}
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <View className={`bg-card px-4 ${index === 0 ? 'rounded-t-card' : ''}`}>
          <MenuRow
            listId={menu.id}
            drink={item}
            typed={typed.get(item.entry.id)}
            pricing={pricing}
          />
          <Hairline />
        </View>
      )}
      ListFooterComponent={<MenuTotals figures={figures} onAdd={onAdd} />}
    />
  );
}
