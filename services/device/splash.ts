import BootSplash from 'react-native-bootsplash';
import type { Splash } from './types';

export const splash: Splash = {
  hide: () => BootSplash.hide({ fade: true }),
};
