import type { Splash } from '../../../services/device/types';

export const splash: Splash = {
  hide: () => document.getElementById('splash')?.remove(),
};
