import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { RowCard } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ACCOUNT_LIMITS } from '../../shared/api/account';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  returnKeyType?: 'next' | 'go';
  onSubmitEditing?(): void;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function NameField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  return (
    <FormField
      {...props}
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  return (
    <FormField
      {...props}
      {...VERBATIM}
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  return (
    <FormField
      {...props}
      label="Code"
      hint="Not there? Look in your spam folder."
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  label = 'Password',
  isNew,
  ...props
}: Props<Values, Output> & { label?: string; isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...props}
      {...VERBATIM}
      label={label}
      hint={
        isNew
          ? `At least ${ACCOUNT_LIMITS.shortestPassword} characters.`
          : undefined
      }
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide password' : 'Show password'}
          look="bare"
          tone="smoke"
          className="-mr-3"
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

/** Most people keep the address that they are offered, so it is a field only on request. */
export function ServerField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { field, fieldState } = useController(props);
  const [editing, setEditing] = useState(false);
  if (!editing && (!field.value || fieldState.invalid)) {
    setEditing(true);
  }
  return editing ? (
    <FormField
      {...props}
      {...VERBATIM}
      label="Server address"
      hint="Whoever runs Pourbook for your bar can tell you this."
      placeholder="https://"
      inputMode="url"
    />
  ) : (
    <RowCard>
      <Row
        icon={Server}
        title="Server"
        detail={field.value}
        trailing={
          <Text variant="label" tone="bitters">
            Change
          </Text>
        }
        onPress={() => setEditing(true)}
      />
    </RowCard>
  );
}
