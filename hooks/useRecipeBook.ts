import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import { type Book, recipeBook } from '../shared/documents/recipeBook';
import { showMenu } from '../stores/overlayStore';
import { useExport } from './useExport';

export function useRecipeBook() {
  const { exportPdf, exporting } = useExport();

  /** Costs are in the user's own currency, unless one is given. */
  function offerBook(book: Book, currency?: string) {
    const print = (withCosts: boolean) =>
      exportPdf(({ costing, ...context }) =>
        recipeBook(book, {
          ...context,
          costing: { ...costing, currency: currency ?? costing.currency },
          withCosts,
        }),
      );
    showMenu('Recipe book', [
      {
        label: 'Export recipe book',
        detail: 'A PDF of the specs and their preps, with no costs',
        icon: BookOpen,
        onPress: () => print(false),
      },
      {
        label: 'Export with costs',
        detail: 'Adds what each drink and prep costs to make',
        icon: Coins,
        onPress: () => print(true),
      },
    ]);
  }

  return { offerBook, exporting };
}
