import { useLibraryStore } from '../../../contexts/LibraryContext';
import { useAccount } from '../../../hooks/useAccount';
import { useCommit } from '../../../hooks/useCommit';
import type { RootRoutes } from '../../../navigation/types';
import { PATHS } from '../../../services/routes';
import type { SharedContent } from '../../../shared/api/shares';
import { getCopyId } from '../../../shared/links/following';
import { planImport } from '../../../shared/links/importShare';
import type { IngredientChoices } from '../../../shared/review/ingredientChoice';

/** `copyId` is undefined without an account. `importShare` returns whether it committed. */
export function useImportShare(
  { server, token }: RootRoutes['SharedLink'],
  content: SharedContent,
) {
  const store = useLibraryStore();
  const commit = useCommit();
  const recipientId = useAccount().profile?.id;

  function importShare(matches: IngredientChoices = new Map()) {
    if (!recipientId) {
      return false;
    }
    const { library, settings } = store.getState();
    return commit(
      planImport({
        content,
        url: server + PATHS.share(token),
        recipientId,
        library,
        currency: settings.currency,
        matches,
      }),
    );
  }

  return {
    copyId: recipientId && getCopyId(recipientId, content.targetId),
    importShare,
  };
}
