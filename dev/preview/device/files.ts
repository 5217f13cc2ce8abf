import { safeFullName } from '../../../services/device/fileName';
import type { FileWriter } from '../../../services/device/types';

export const files: FileWriter = {
  write: async ({ fileName, mimeType, bytes }) => ({
    uri: URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType })),
    name: safeFullName(fileName),
    mimeType,
  }),
};
