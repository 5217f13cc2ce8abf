import { z } from 'zod';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAccount, useAccountState, useApi } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { RouteProps } from '../../navigation/types';
import { PATHS } from '../../services/routes';
import type { Profile } from '../../shared/api/account';
import { accountFields } from '../../shared/parsing/accountFields';
import { NameField } from './fields';
import { FormScreen } from './FormScreen';
import { useRequestForm } from './useRequestForm';

const schema = z.object({ displayName: accountFields.displayName });

export function ProfileScreen({ navigation }: RouteProps<'Profile'>) {
  const api = useApi();
  const { profile, server } = useAccount();
  const setProfile = useAccountState(state => state.setProfile);
  const { form, control, ...request } = useRequestForm(
    schema,
    { displayName: profile?.displayName ?? '' },
    save,
  );
  const release = useLeaveGuard(form.formState.isDirty);

  async function save(body: z.infer<typeof schema>): Promise<void> {
    setProfile(await api.patch<Profile>(PATHS.account, { body }));
    release();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title="Your profile"
      intro="Your name is the same on all your phones."
      action="Save"
      request={request}
    >
      <NameField
        control={control}
        name="displayName"
        onSubmitEditing={request.submit}
      />
      <RowCard>
        <Row title="Email" detail={profile?.email} />
        <Row title="Server" detail={server} />
      </RowCard>
    </FormScreen>
  );
}
