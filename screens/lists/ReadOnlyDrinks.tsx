import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Hairline } from '../../components/Card';
import { RecipeRow } from '../../components/RecipeRow';
import { useFormat } from '../../hooks/useFormat';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { ListedDrink } from '../../shared/bar/menus';
import type { DrinkList, ListEntry } from '../../shared/records/types';
import { DrinkRows } from './DrinkRows';

interface Props {
  list: DrinkList;
  drinks: ListedDrink[];
  heading: ReactNode;
}

/** A list or menu as a viewer sees it: selling prices, but no costs or edit controls. */
export function ReadOnlyDrinks({ list, drinks, heading }: Props) {
  const format = useFormat();
  const openRecord = useOpenRecord();
  const formatSellingPrice = ({ price }: ListEntry) =>
    list.kind === 'menu' && price !== undefined
      ? format.money(price, list.currency)
      : undefined;
  return (
    <DrinkRows
      data={drinks}
      ListHeaderComponent={<View className="pb-2">{heading}</View>}
      ItemSeparatorComponent={Hairline}
      renderItem={({ item: { entry, recipe } }) => (
        <Pressable
          role="button"
          onPress={() => openRecord(recipe)}
          className="active:opacity-60"
        >
          <RecipeRow
            recipe={recipe}
            sellingPrice={formatSellingPrice(entry)}
            hideTeam
          />
        </Pressable>
      )}
    />
  );
}
