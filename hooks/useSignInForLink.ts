import { useNavigation } from '@react-navigation/native';
import type { AppLink } from '../shared/parsing/links';
import { useAccount } from './useAccount';

/** Opens Sign-in from a link screen. `useLinkNavigation` restores that screen afterwards. */
export function useSignInForLink(link: AppLink) {
  const { navigate } = useNavigation();
  const account = useAccount();
  // An account on any server can import a share, but an invitation needs one on the link's server.
  const server =
    link.kind === 'invite' ? link.server : account.server || link.server;
  return () => navigate('SignIn', { server });
}
