import type { DeviceClipboard } from '../../../services/device/types';

export const clipboard: DeviceClipboard = {
  writeText: text => navigator.clipboard.writeText(text),
};
