import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Link from 'lucide-react-native/icons/link';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { AttentionNotice } from '../../components/sync/SyncNotices';
import { SyncProgress } from '../../components/sync/SyncProgress';
import { Text } from '../../components/Text';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useLocalWork } from '../account/useLocalWork';
import { CreditsRow } from '../credits/CreditsRow';
import { SyncRow } from './SyncRow';

export function AccountSection() {
  const { navigate } = useNavigation();
  const { signedIn } = useAccount();
  const account = useAccountState(state => state.account);
  const { describe, offerMove } = useLocalWork();
  const localWork = describe(account);

  if (!account) {
    return (
      <Section title="Account">
        <Card>
          <Button label="Sign in" onPress={() => navigate('SignIn')} />
          <Text variant="caption">
            Your library is only on this phone. Sign in or create an account to
            back it up and use it on others.
          </Text>
        </Card>
      </Section>
    );
  }
  const { displayName, email, emailConfirmed } = account.profile;
  return (
    <Section title="Account">
      <RowCard>
        <Row
          icon={UserRound}
          title={displayName}
          detail={email}
          onPress={signedIn ? () => navigate('Profile') : undefined}
        />
        {signedIn && !emailConfirmed && (
          <Row
            icon={MailWarning}
            tone="amber"
            title="Confirm your email"
            onPress={() => navigate('ConfirmEmail')}
          />
        )}
        <SyncRow />
        {signedIn && <CreditsRow />}
        {signedIn && (
          <Row
            icon={Link}
            title="Your links"
            detail="See or revoke what you have shared"
            onPress={() => navigate('MyLinks')}
          />
        )}
        {!!localWork && (
          <Row
            icon={FolderInput}
            title="Move in this phone’s work"
            detail={localWork}
            onPress={offerMove}
          />
        )}
      </RowCard>
      <SyncProgress />
      <AttentionNotice />
    </Section>
  );
}
