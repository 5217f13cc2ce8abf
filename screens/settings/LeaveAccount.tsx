import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { attempt } from '../../hooks/useCommit';
import { useUnsent } from '../../hooks/useSync';
import { askToConfirm, showToast } from '../../stores/overlayStore';

export function LeaveAccount() {
  const { navigate } = useNavigation();
  const { profile, signedIn } = useAccount();
  const signOut = useAccountState(state => state.signOut);
  const unsent = useUnsent();

  async function offerSignOut() {
    const agreed = await askToConfirm({
      title: unsent ? `Sign out with ${unsent}?` : 'Sign out?',
      message: unsent
        ? 'Unsent work stays on this phone, hidden from anyone else. It won’t reach your other phones until you sign in here again.'
        : 'Your library is hidden on this phone until you sign in again.',
      confirmLabel: 'Sign out',
      danger: unsent !== null,
    });
    if (agreed && attempt(signOut)) {
      showToast({ message: 'Signed out' });
    }
  }

  return (
    profile && (
      <RowCard>
        <Row
          icon={LogOut}
          title="Sign out"
          trailing={null}
          onPress={offerSignOut}
        />
        {signedIn && (
          <Row
            icon={UserRoundX}
            tone="cherry"
            title="Delete account"
            onPress={() => navigate('DeleteAccount')}
          />
        )}
      </RowCard>
    )
  );
}
