import { useRecipeBook } from '../../hooks/useRecipeBook';
import type { ListedDrink } from '../../shared/bar/menus';
import type { DrinkList } from '../../shared/records/types';
import { ShareButton } from '../links/share/ShareButton';

interface Props {
  list: DrinkList;
  drinks: ListedDrink[];
}

export function ShareListButton({ list, drinks }: Props) {
  const { getBookOptions, exporting } = useRecipeBook();
  const exportOptions = getBookOptions(
    { title: list.name, recipes: drinks.map(drink => drink.recipe) },
    list.kind === 'menu' ? list.currency : undefined,
  );
  return (
    <ShareButton
      record={list}
      exportOptions={drinks.length > 0 ? exportOptions : []}
      exporting={exporting}
    />
  );
}
