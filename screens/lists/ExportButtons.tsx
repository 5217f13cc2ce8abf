import Coins from 'lucide-react-native/icons/coins';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Martini from 'lucide-react-native/icons/martini';
import { Button } from '../../components/Button';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { useExport } from '../../hooks/useExport';
import { useRecipeBook } from '../../hooks/useRecipeBook';
import type { ListedDrink } from '../../shared/bar/menus';
import { guestMenu } from '../../shared/documents/guestMenu';
import { menuCosting } from '../../shared/documents/menuCosting';
import { menuSpreadsheet } from '../../shared/documents/menuSpreadsheet';
import type { DrinkList } from '../../shared/records/types';
import { showMenu } from '../../stores/overlayStore';

interface BookProps {
  list: DrinkList;
  drinks: ListedDrink[];
}

export function RecipeBookButton({ list, drinks }: BookProps) {
  const { showBookMenu, exporting } = useRecipeBook();
  const offer = () =>
    showBookMenu(
      { title: list.name, recipes: drinks.map(drink => drink.recipe) },
      list.kind === 'menu' ? list.currency : undefined,
    );
  return (
    <Button
      label="Recipe book"
      look="secondary"
      className="flex-1"
      busy={exporting}
      onPress={offer}
    />
  );
}

/** The only menu export without costs, and so the only one that viewers get. */
export function GuestMenuButton({ menu }: { menu: DrinkList }) {
  const { exportPdf, exporting } = useExport();
  return (
    <Button
      compact
      label="Guest menu"
      icon={FileDown}
      look="secondary"
      busy={exporting}
      onPress={() => exportPdf(context => guestMenu(menu, context))}
    />
  );
}

export function ExportMenuButton({ menu }: { menu: DrinkList }) {
  const store = useLibraryStore();
  const { exportPdf, exportSheet, exporting } = useExport();
  // A price that was just typed is saved while the choices are open.
  const latest = () => store.getState().library.list.get(menu.id) ?? menu;
  const offer = () =>
    showMenu(`Export ${menu.name}`, [
      {
        label: 'Guest menu',
        detail: 'A PDF for the table, with no costs',
        icon: Martini,
        onPress: () => exportPdf(context => guestMenu(latest(), context)),
      },
      {
        label: 'Costing PDF',
        detail: 'Each drink’s cost, price and pour cost',
        icon: Coins,
        onPress: () => exportPdf(context => menuCosting(latest(), context)),
      },
      {
        label: 'Costing spreadsheet',
        detail: 'For Excel, Numbers or Sheets',
        icon: FileSpreadsheet,
        onPress: () =>
          exportSheet(context => menuSpreadsheet(latest(), context)),
      },
    ]);
  return (
    <Button
      label="Export menu"
      icon={FileDown}
      className="flex-1"
      busy={exporting}
      onPress={offer}
    />
  );
}
