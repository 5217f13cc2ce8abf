import NetInfo from '@react-native-community/netinfo';
import type { NetworkState } from './types';

// Left alone, NetInfo polls a Google host from iPhones.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkState = {
  // An unknown state counts as online, so that it never blocks a request that would work.
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
