import type { AccountStore } from '../stores/account/accountStore';
import { requiredContext } from './requiredContext';

export const [AccountContext, useAccountStore] =
  requiredContext<AccountStore>('AccountContext');
