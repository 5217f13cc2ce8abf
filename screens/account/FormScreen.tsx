import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  intro: string;
  action: string;
  danger?: boolean;
  request: { submit(): void; busy: boolean; problem?: string };
  children: ReactNode;
}

export function FormScreen({
  title,
  intro,
  action,
  danger,
  request,
  children,
}: Props) {
  return (
    <Screen
      title={title}
      footer={
        <>
          {!!request.problem && (
            <Notice accent="cherry" message={request.problem} />
          )}
          <Button
            label={action}
            look={danger ? 'danger' : 'primary'}
            busy={request.busy}
            onPress={request.submit}
          />
        </>
      }
    >
      <OfflineBanner message="Offline. This needs internet." />
      <Text>{intro}</Text>
      {children}
    </Screen>
  );
}
