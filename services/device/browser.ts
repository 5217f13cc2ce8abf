import NativeBrowser from 'react-native-inappbrowser-reborn';
import { webAddress } from '../../shared/records/fields';
import type { InAppBrowser } from './types';

export const browser: InAppBrowser = {
  async open(url) {
    const address = webAddress.safeParse(url);
    if (!address.success) {
      throw new Error('Only http and https links can be opened');
    }
    // Android finds no browser for "Https:", which is how a phone keyboard types it.
    await NativeBrowser.open(
      address.data.replace(/^https?/i, scheme => scheme.toLowerCase()),
    );
  },
};
