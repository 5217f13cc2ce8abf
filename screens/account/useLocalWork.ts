import { useAccountStore } from '../../contexts/AccountContext';
import { useFormat } from '../../hooks/useFormat';
import { ENTITIES } from '../../shared/records/enums';
import type { Account } from '../../stores/account/savedAccount';
import {
  askToConfirm,
  showFailure,
  showToast,
} from '../../stores/overlayStore';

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
    const { account, requestLocalWorkMove } = store.getState();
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
    try {
      await requestLocalWorkMove();
      showToast({
        message: store.getState().account?.isMoveDeferred
          ? 'Your work will move as soon as this phone can sync'
          : 'Moved into your account',
      });
    } catch (error) {
      showFailure(error);
    }
  }

  return { describe, offerMove };
}
