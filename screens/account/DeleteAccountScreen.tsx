import { z } from 'zod';
import { useAccountStore } from '../../contexts/AccountContext';
import { accountFields } from '../../shared/parsing/accountFields';
import { showToast } from '../../stores/overlayStore';
import { SaveBackupCard } from '../backup/SaveBackupCard';
import { PasswordField } from './fields';
import { FormScreen } from './FormScreen';
import { OwnedTeams } from './OwnedTeams';
import { useRequestForm } from './useRequestForm';

const schema = z.object({ password: accountFields.password });

export function DeleteAccountScreen() {
  const store = useAccountStore();
  const { control, ...request } = useRequestForm(
    schema,
    { password: '' },
    async ({ password }) => {
      await store.getState().deleteAccount(password);
      showToast({ message: 'Your account has been deleted' });
    },
  );

  return (
    <FormScreen
      danger
      title="Delete your account"
      intro="This deletes your account with its recipes, preps, products, lists and events, from the server and from this phone. It can’t be undone."
      action="Delete for good"
      request={request}
    >
      <SaveBackupCard label="Save a backup first" look="secondary" />
      <OwnedTeams />
      <PasswordField control={control} name="password" />
    </FormScreen>
  );
}
