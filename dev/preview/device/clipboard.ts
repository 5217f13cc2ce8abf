import type { DeviceClipboard } from '../../../services/device/types';

export const clipboard: DeviceClipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: text => navigator.clipboard.writeText(text),
};
