import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import type { RouteProps } from '../../navigation/types';
import { accountFields } from '../../shared/parsing/accountFields';
import { getServerHost } from '../../shared/parsing/links';
import { EmailField, PasswordField, ServerField } from './fields';
import { FormScreen } from './FormScreen';
import { useEnter } from './useEnter';
import { useRequestForm } from './useRequestForm';

const schema = z.object({
  email: accountFields.email,
  password: accountFields.password,
  server: accountFields.server,
});

export function SignInScreen({ navigation, route }: RouteProps<'SignIn'>) {
  const account = useAccount();
  const initialServer = route.params?.server ?? account.server;
  const enter = useEnter();
  const { form, control, ...request } = useRequestForm(
    schema,
    {
      email: account.profile?.email ?? '',
      password: '',
      server: initialServer,
    },
    ({ server, ...credentials }) => enter('login', server, credentials),
  );
  const navigateWithEmail = (routeName: 'Register' | 'ResetPassword') => {
    const { email, server } = form.getValues();
    navigation.navigate(routeName, { email, server });
  };

  return (
    <FormScreen
      title="Sign in"
      intro={
        account.expired
          ? 'You have been signed out. Your library is still on this phone, and you can go back and keep working. Sign in to sync it again.'
          : 'An account backs up your library and keeps it the same on all your phones. You can also go back and work without one.'
      }
      action="Sign in"
      request={request}
    >
      {initialServer !== account.server && (
        <Notice
          accent="amber"
          message={`Your link is from ${getServerHost(initialServer)}. Only enter the password of an account on that server, or create one.`}
        />
      )}
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={request.submit}
        />
        <Button
          compact
          look="quiet"
          label="Forgot your password?"
          className="-mr-4 self-end"
          onPress={() => navigateWithEmail('ResetPassword')}
        />
      </View>
      <ServerField control={control} name="server" />
      <Button
        look="secondary"
        label="Create an account"
        onPress={() => navigateWithEmail('Register')}
      />
    </FormScreen>
  );
}
