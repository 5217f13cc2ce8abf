import { utf8toString } from '@exodus/bytes/utf8.js';
import { type Unzipped, unzipSync } from 'fflate';
import { IMPORT_LIMITS } from './importLimits';

/** A file that cannot be imported. `message` is written for the user. */
export class ImportError extends Error {}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const ENCODING_MESSAGE =
  'This file’s text encoding is not UTF-8. Save it again as UTF-8 (in Excel: Save As, then “CSV UTF-8”) and import that.';

const formatMegabytes = (byteCount: number) => `${byteCount / 1024 ** 2} MB`;

export function assertFileSize(byteCount: number) {
  if (byteCount > IMPORT_LIMITS.fileBytes) {
    throw new ImportError(
      `This file is over ${formatMegabytes(IMPORT_LIMITS.fileBytes)}. Split it into smaller files and import each one.`,
    );
  }
}

/** Decodes strictly, and strips the byte order mark. */
export function decodeUtf8(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark is valid UTF-8 with NUL bytes.
  if (bytes.includes(0)) {
    throw new ImportError(ENCODING_MESSAGE);
  }
  try {
    return utf8toString(bytes).replace(/^\ufeff/, '');
  } catch {
    throw new ImportError(ENCODING_MESSAGE);
  }
}

export const hasSignature = (bytes: Uint8Array, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

export const isZip = (bytes: Uint8Array) => hasSignature(bytes, ZIP_SIGNATURE);

/** Reads the central directory and inflates nothing. */
function getUnzippedByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: entry => {
      byteCount += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  return byteCount;
}

/** Returns the entries whose path passes `shouldExtract`, keyed by path. */
export function readZip(
  bytes: Uint8Array,
  shouldExtract: (path: string) => boolean,
): Unzipped {
  assertFileSize(bytes.length);
  try {
    if (getUnzippedByteCount(bytes) <= IMPORT_LIMITS.unzippedBytes) {
      return unzipSync(bytes, { filter: entry => shouldExtract(entry.name) });
    }
  } catch {
    throw new ImportError(
      'This file is damaged. Download or save it again and import that.',
    );
  }
  throw new ImportError(
    `This file is over ${formatMegabytes(IMPORT_LIMITS.unzippedBytes)} once unzipped. Split it into smaller files and import each one.`,
  );
}
