import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useStored } from '../../hooks/useLibrary';
import { useOnline } from '../../hooks/useOnline';
import { useSyncNow, useSyncStatus, useUnsent } from '../../hooks/useSync';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { SyncProgress } from './SyncProgress';

function Connection() {
  const { navigate } = useNavigation();
  const { expired } = useAccount();
  const { syncNow, syncing } = useSyncNow();
  const online = useOnline();
  const errorMessage = useSyncStatus(status => status.problem);
  const unsent = useUnsent();
  const comfort = unsent
    ? `${unsent}, safe on this phone.`
    : 'You can keep working.';

  if (expired) {
    return (
      <Notice
        accent="amber"
        message={`Sign in again to sync. ${comfort}`}
        action={{ label: 'Sign in', onPress: () => navigate('SignIn') }}
      />
    );
  }
  return online && errorMessage ? (
    <Notice
      icon={CloudOff}
      message={`Can’t sync just now. ${comfort} ${errorMessage}`}
      action={{ label: syncing ? 'Trying…' : 'Try again', onPress: syncNow }}
    />
  ) : (
    <OfflineBanner message={`Offline. ${comfort}`} />
  );
}

export function AttentionNotice() {
  const { navigate } = useNavigation();
  const format = useFormat();
  const count = useStored(
    ({ sync }) => Object.keys(sync.refusals).length + sync.keptCopies.length,
  );
  return count === 0 ? null : (
    <Notice
      accent="amber"
      message={`${format.count(count, 'change')} ${count === 1 ? 'needs' : 'need'} attention.`}
      action={{ label: 'Review', onPress: () => navigate('Attention') }}
    />
  );
}

/** Whatever a user should know about sync. It is silent while all is well. */
export const SyncNotices = memo(
  () =>
    useAccount().profile && (
      <>
        <Connection />
        <SyncProgress />
        <AttentionNotice />
      </>
    ),
);
