import { z } from 'zod';
import { useAccountStore } from '../../contexts/AccountContext';
import { accountFields } from '../../shared/parsing/accountFields';
import { showToast } from '../../stores/overlayStore';
import { PasswordField } from './fields';
import { FormScreen } from './FormScreen';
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
      intro="This deletes your account with its recipes, preps, products, lists and events, from the server and from this phone. It can’t be undone, so first export anything that you want to keep."
      action="Delete for good"
      request={request}
    >
      <PasswordField control={control} name="password" />
    </FormScreen>
  );
}
