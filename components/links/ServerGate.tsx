import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { getServerHost } from '../../shared/parsing/links';
import { BlankSlate } from '../BlankSlate';
import { Button } from '../Button';

interface Props {
  server: string;
  children: ReactNode;
}

/** Mounts `children` only if `server` is the app's own, or once the user agrees to contact it. */
export function ServerGate({ server, children }: Props) {
  const { goBack } = useNavigation();
  const account = useAccount();
  const [approvedServer, setApprovedServer] = useState<string>();

  if (server === account.server || server === approvedServer) {
    return children;
  }
  return (
    <BlankSlate
      icon={Globe}
      title="Open a link from another server?"
      message={`This link is from ${getServerHost(server)}, which this app doesn’t use. Opening it contacts that server, but sends it nothing from your account or library.`}
    >
      <Button label="Open link" onPress={() => setApprovedServer(server)} />
      <Button label="Not now" look="secondary" onPress={goBack} />
    </BlankSlate>
  );
}
