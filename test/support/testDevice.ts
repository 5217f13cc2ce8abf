import { secretsIn } from '../../dev/preview/device/secrets';
import { safeFileName } from '../../services/device/fileName';
import type { DeviceServices } from '../../services/device/types';
import { memoryStorage } from './memoryStorage';

/** An empty British phone that is online. Its actions are Jest mocks. */
export const testDevice = (
  overrides: Partial<DeviceServices> = {},
): DeviceServices => ({
  storage: memoryStorage(),
  secrets: secretsIn(memoryStorage().open('keychain')),
  locale: {
    tag: 'en-GB',
    region: 'GB',
    currency: 'GBP',
    decimalSeparator: '.',
  },
  network: {
    watch(listener) {
      listener(true);
      return () => {};
    },
  },
  pdf: {
    print: jest.fn(async ({ fileName }) => ({
      uri: `file:///documents/${encodeURIComponent(fileName)}`,
      name: safeFileName(fileName, 'pdf'),
      mimeType: 'application/pdf',
    })),
  },
  files: {
    write: jest.fn(async ({ fileName, mimeType }) => ({
      uri: 'file:///exported',
      name: fileName,
      mimeType,
    })),
  },
  filePicker: {
    pickFile: jest.fn(async () => ({ status: 'cancelled' as const })),
  },
  DatePicker: ({ children }) => children,
  shareSheet: {
    shareFile: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
  },
  clipboard: {
    readText: jest.fn(async () => ''),
    writeText: jest.fn(async () => {}),
  },
  QrScanner: () => null,
  photos: {
    pickPhoto: jest.fn(async () => ({ status: 'cancelled' as const })),
  },
  systemSettings: { open: jest.fn(async () => {}) },
  incomingLinks: { getInitialUrl: async () => null, subscribe: () => () => {} },
  browser: { open: jest.fn(async () => {}) },
  keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  splash: { hide: jest.fn() },
  ...overrides,
});
