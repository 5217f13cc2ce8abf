import { listedDrinks } from '../shared/bar/menus';
import type { DrinkList } from '../shared/records/types';
import { useFormat } from './useFormat';
import { useStored } from './useLibrary';

/** "Menu · 4 drinks". */
export function useListSummary(list: DrinkList): string {
  const format = useFormat();
  const drinks = useStored(state => listedDrinks(list, state.library).length);
  return `${list.kind === 'menu' ? 'Menu' : 'List'} · ${format.count(drinks, 'drink')}`;
}
