import { useAccountStore } from '../../contexts/AccountContext';
import { attempt } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { ENTITIES } from '../../shared/records/enums';
import type { Account } from '../../stores/account/savedAccount';
import { askToConfirm, showToast } from '../../stores/overlayStore';

/** What was made on this phone without an account, and the offer to move it into the open one. */
export function useLocalWork() {
  const store = useAccountStore();
  const format = useFormat();

  /** Such as "3 products, 1 recipe". Empty when there is nothing. */
  const describe = (account: Account | null) =>
    ENTITIES.flatMap(entity => {
      const count = account?.localWork?.[entity];
      return count ? format.count(count, entity) : [];
    }).join(', ');

  async function offerMove() {
    const { account, library, loop, moveLocalWork } = store.getState();
    const work = describe(account);
    if (!account || !work) {
      return;
    }
    const agreed = await askToConfirm({
      title: 'Move this phone’s work into your account?',
      message: `Made here without an account: ${work}.\n\nOnce moved, it belongs to ${account.profile.email} and syncs. Otherwise it waits here for when you sign out, and you can still move it from Settings.`,
      confirmLabel: 'Move into my account',
      cancelLabel: 'Keep it separate',
    });
    if (!agreed) {
      return;
    }
    // The move omits restored records that the account already has, so it pulls first if it can.
    await Promise.allSettled([loop?.syncNow()]);
    if (store.getState().library === library && attempt(moveLocalWork)) {
      showToast({ message: 'Moved into your account' });
    }
  }

  return { describe, offerMove };
}
