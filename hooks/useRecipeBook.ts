import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import { type Book, buildRecipeBook } from '../shared/documents/recipeBook';
import { getAccess } from '../shared/teams/access';
import { showMenu } from '../stores/overlayStore';
import { useTeams } from './useAccess';
import { useExport } from './useExport';

export function useRecipeBook() {
  const { exportPdf, exporting } = useExport();
  const teams = useTeams();

  /** Each spec is costed in its team's or the user's currency, unless `currency` is given. */
  function getBookOptions(book: Book, currency?: string) {
    const canSeeCosts = book.recipes.some(
      recipe => getAccess(recipe.teamId, teams).canSeeCosts,
    );
    const exportBook = (withCosts: boolean) =>
      exportPdf(context =>
        buildRecipeBook(book, { ...context, withCosts }, { teams, currency }),
      );
    return [
      {
        label: 'Export recipe book',
        detail: 'A PDF of the specs and their preps, with no costs',
        icon: BookOpen,
        onPress: () => exportBook(false),
      },
      canSeeCosts && {
        label: 'Export with costs',
        detail: 'Adds what each drink and prep costs to make',
        icon: Coins,
        onPress: () => exportBook(true),
      },
    ];
  }

  const showBookMenu = (book: Book, currency?: string) =>
    showMenu('Recipe book', getBookOptions(book, currency));

  return { getBookOptions, showBookMenu, exporting };
}
