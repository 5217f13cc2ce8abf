import { useState } from 'react';
import { z } from 'zod';
import type { RouteProps } from '../../navigation/types';
import { createApi } from '../../services/api';
import { PATHS } from '../../services/routes';
import { accountFields } from '../../shared/parsing/accountFields';
import { CodeField, EmailField, PasswordField, ServerField } from './fields';
import { FormScreen } from './FormScreen';
import { ResendButton } from './ResendButton';
import { useEnter } from './useEnter';
import { useRequestForm } from './useRequestForm';

const recipientSchema = z.object({
  email: accountFields.email,
  server: accountFields.server,
});
const resetSchema = z.object({
  code: accountFields.code,
  password: accountFields.newPassword,
});

type Recipient = z.infer<typeof recipientSchema>;

const sendCode = ({ email, server }: Recipient) =>
  createApi({ baseUrl: server }).post(PATHS.requestReset, { body: { email } });

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const [sentTo, setSentTo] = useState<Recipient>();
  return sentTo ? (
    <ChoosePassword {...sentTo} />
  ) : (
    <AskForCode typed={route.params} onSent={setSentTo} />
  );
}

function AskForCode({
  typed,
  onSent,
}: {
  typed: Recipient;
  onSent(to: Recipient): void;
}) {
  const { control, ...request } = useRequestForm(
    recipientSchema,
    typed,
    async recipient => {
      await sendCode(recipient);
      onSent(recipient);
    },
  );
  return (
    <FormScreen
      title="Reset your password"
      intro="We’ll email you a code, with which you can choose a new password."
      action="Send code"
      request={request}
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="go"
        onSubmitEditing={request.submit}
      />
      <ServerField control={control} name="server" />
    </FormScreen>
  );
}

function ChoosePassword({ email, server }: Recipient) {
  const enter = useEnter();
  const { control, ...request } = useRequestForm(
    resetSchema,
    { code: '', password: '' },
    values => enter('reset', server, { ...values, email }),
  );
  return (
    <FormScreen
      title="Choose a new password"
      intro={`If ${email} has an account, a code is on its way there. A new password signs out your other phones.`}
      action="Reset password"
      request={request}
    >
      <CodeField control={control} name="code" />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={request.submit}
      />
      <ResendButton send={() => sendCode({ email, server })} />
    </FormScreen>
  );
}
