import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';

/** True when the phone is online and has a session token. */
export function useIsConnected() {
  const { signedIn } = useAccount();
  return useOnline() && signedIn;
}

/** Shows why `useIsConnected` is false. */
export function ConnectionNotice({
  offlineMessage,
}: {
  offlineMessage: string;
}) {
  const { navigate } = useNavigation();
  return useAccount().signedIn ? (
    <OfflineBanner message={offlineMessage} />
  ) : (
    <Notice
      accent="amber"
      message="Sign in again to keep up with your team."
      action={{ label: 'Sign in', onPress: () => navigate('SignIn') }}
    />
  );
}
