import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useAccountStore } from '../../contexts/AccountContext';
import { createApi } from '../../services/api';
import { PATHS } from '../../services/routes';
import type {
  Credentials,
  PasswordReset,
  Registration,
  SignedIn,
} from '../../shared/api/account';
import { showToast } from '../../stores/overlayStore';
import { useLocalWork } from './useLocalWork';

interface Ways {
  login: Credentials;
  register: Registration;
  reset: PasswordReset;
}

/** Signs in by any of the three ways, and opens that account's library. */
export function useEnter() {
  const store = useAccountStore();
  const navigation = useNavigation();
  const { offerMove } = useLocalWork();

  return async <Way extends keyof Ways>(
    way: Way,
    server: string,
    body: Ways[Way],
  ) => {
    const reply = await createApi({ baseUrl: server }).post<SignedIn>(
      PATHS[way],
      { body },
    );
    const { library, signIn } = store.getState();
    await signIn(server, reply, way === 'register');
    Keyboard.dismiss();
    if (store.getState().library !== library) {
      // An Undo on offer belongs to the library that has just closed.
      showToast(null);
      offerMove();
    } else if (navigation.isFocused()) {
      // The same account again: back past Sign-in, to whatever it interrupted.
      navigation.dispatch(StackActions.pop(way === 'login' ? 1 : 2));
    }
  };
}
