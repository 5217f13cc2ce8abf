import { z } from 'zod';
import { Button } from '../../components/Button';
import { useAccount, useAccountState, useApi } from '../../hooks/useAccount';
import type { RouteProps } from '../../navigation/types';
import { PATHS } from '../../services/routes';
import type { Profile } from '../../shared/api/account';
import { accountFields } from '../../shared/parsing/accountFields';
import { showToast } from '../../stores/overlayStore';
import { CodeField } from './fields';
import { FormScreen } from './FormScreen';
import { ResendButton } from './ResendButton';
import { useRequestForm } from './useRequestForm';

const schema = z.object({ code: accountFields.code });

export function ConfirmEmailScreen({ navigation }: RouteProps<'ConfirmEmail'>) {
  const api = useApi();
  const { profile } = useAccount();
  const setProfile = useAccountState(state => state.setProfile);
  const { control, ...request } = useRequestForm(
    schema,
    { code: '' },
    async body => {
      setProfile(await api.post<Profile>(PATHS.confirm, { body }));
      showToast({ message: 'Email confirmed' });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <FormScreen
      title="Confirm your email"
      intro={`Enter the code that we sent to ${profile?.email ?? 'you'}.`}
      action="Confirm"
      request={request}
    >
      <CodeField
        control={control}
        name="code"
        onSubmitEditing={request.submit}
      />
      <ResendButton send={() => api.post(PATHS.resendCode)} />
      <Button
        compact
        look="quiet"
        label="Do this later"
        onPress={navigation.goBack}
      />
    </FormScreen>
  );
}
