import type { InAppBrowser } from '../../../services/device/types';

export const browser: InAppBrowser = {
  async open(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
};
