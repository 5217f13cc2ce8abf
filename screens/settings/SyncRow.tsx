import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { useSyncNow, useSyncStatus, useUnsent } from '../../hooks/useSync';

export function SyncRow() {
  const { navigate } = useNavigation();
  const { expired } = useAccount();
  const { syncNow, syncing } = useSyncNow();
  const online = useOnline();
  const unsent = useUnsent();
  const problem = useSyncStatus(status => status.problem);
  const hasSynced = useSyncStatus(status => status.syncedAt !== null);
  const obstacle =
    (expired && 'You have been signed out.') ||
    (!online && 'Offline.') ||
    problem;
  const standing = hasSynced ? 'Up to date' : 'Syncing…';

  return (
    <Row
      icon={obstacle ? CloudOff : Cloud}
      title={unsent ?? (obstacle ? 'Not syncing' : standing)}
      detail={obstacle}
      trailing={
        expired ? (
          <Button compact label="Sign in" onPress={() => navigate('SignIn')} />
        ) : (
          <Button
            compact
            look="secondary"
            label="Sync now"
            busy={syncing}
            disabled={!online}
            onPress={syncNow}
          />
        )
      }
    />
  );
}
