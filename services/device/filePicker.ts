import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { FilePicker, PickFileResult } from './types';

/** Fixed, because a provider's display name can contain path separators. */
const COPY_NAME = 'import';

/** Returns the path of the copy. */
async function copyToCache(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
}

async function pickAndReadFile(maxBytes: number): Promise<PickFileResult> {
  // No type filter: Android providers report a CSV as text/csv, text/plain,
  // application/vnd.ms-excel or application/octet-stream, among others.
  const [{ uri, name, size }] = await pick({ mode: 'import' });
  if (size === 0) {
    return { status: 'empty' };
  }
  if (size !== null && size > maxBytes) {
    return { status: 'too-large' };
  }
  const path = await copyToCache(uri);
  try {
    // Cloud providers may report no size, so the copy is measured too.
    const stat = await BlobUtil.fs.stat(path);
    if (Number(stat.size) > maxBytes) {
      return { status: 'too-large' };
    }
    const bytes = fromBase64(await BlobUtil.fs.readFile(path, 'base64'));
    return { status: 'picked', file: { name: name ?? 'File', bytes } };
  } finally {
    // The system clears the cache directory if this fails.
    await BlobUtil.fs.unlink(path).catch(() => {});
  }
}

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    try {
      return await pickAndReadFile(maxBytes);
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) &&
        (error.code === errorCodes.OPERATION_CANCELED ||
          error.code === errorCodes.IN_PROGRESS);
      return { status: isCancelled ? 'cancelled' : 'unreadable' };
    }
  },
};
