import Share from 'react-native-share';
import type { ShareSheet } from './types';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, name, mimeType }) {
    await Share.open({
      url: uri,
      type: mimeType,
      subject: name,
      failOnCancel: false,
    });
  },
  async shareLink({ url, title }) {
    await Share.open({ url, subject: title, failOnCancel: false });
  },
};
