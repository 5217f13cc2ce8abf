import { toBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';
import { exportedFile } from './exportedFile';
import { safeFullName } from './fileName';
import type { FileWriter } from './types';

export const files: FileWriter = {
  write: ({ fileName, mimeType, bytes }) =>
    exportedFile({ name: safeFullName(fileName), mimeType }, path =>
      BlobUtil.fs.writeFile(path, toBase64(bytes), 'base64'),
    ),
};
