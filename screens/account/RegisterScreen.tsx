import { z } from 'zod';
import { useSettings } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { accountFields } from '../../shared/parsing/accountFields';
import { EmailField, NameField, PasswordField, ServerField } from './fields';
import { FormScreen } from './FormScreen';
import { useEnter } from './useEnter';
import { useRequestForm } from './useRequestForm';

const schema = z.object({
  displayName: accountFields.displayName,
  email: accountFields.email,
  password: accountFields.newPassword,
  server: accountFields.server,
});

export function RegisterScreen({ route }: RouteProps<'Register'>) {
  const settings = useSettings();
  const enter = useEnter();
  const { form, control, ...request } = useRequestForm(
    schema,
    { ...route.params, displayName: '', password: '' },
    ({ server, ...details }) =>
      enter('register', server, { ...details, ...settings }),
  );

  return (
    <FormScreen
      title="Create an account"
      intro="We’ll email you a code to confirm your address."
      action="Create account"
      request={request}
    >
      <NameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={request.submit}
      />
      <ServerField control={control} name="server" />
    </FormScreen>
  );
}
