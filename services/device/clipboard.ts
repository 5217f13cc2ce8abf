import NativeClipboard from '@react-native-clipboard/clipboard';
import type { DeviceClipboard } from './types';

export const clipboard: DeviceClipboard = {
  readText: () => NativeClipboard.getString(),
  async writeText(text) {
    NativeClipboard.setString(text);
  },
};
