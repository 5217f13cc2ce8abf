import { concatBytes } from '@noble/hashes/utils';
import CRC32 from 'crc-32';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { IMPORT_LIMITS } from '../parsing/importLimits';
import type { Task } from '../parsing/task';
import {
  CHECKSUM_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPagePath,
  type Manifest,
  MANIFEST_PATH,
  RECORDS_PER_PAGE,
} from './fileFormat';
import type { Backup } from './types';

/** Returns the file's bytes. Throws rather than write a file that `readBackup` would refuse for its size. */
export function* writeBackup({ records, ...header }: Backup): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  let checksum = 0;
  let unzippedByteCount = 0;

  function addEntry(path: string, value: unknown) {
    const bytes = strToU8(JSON.stringify(value));
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    entry.push(bytes, true);
    checksum = CRC32.buf(bytes, checksum);
    unzippedByteCount += bytes.length;
  }

  const pageCount = Math.ceil(records.length / RECORDS_PER_PAGE);
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...header,
    pageCount,
  };
  addEntry(MANIFEST_PATH, manifest);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    yield pageIndex / pageCount;
    const start = pageIndex * RECORDS_PER_PAGE;
    const page = records.slice(start, start + RECORDS_PER_PAGE);
    addEntry(getPagePath(pageIndex), page);
  }
  addEntry(CHECKSUM_PATH, checksum);
  zip.end();

  const fileBytes = concatBytes(...chunks);
  if (
    records.length > IMPORT_LIMITS.rowCount ||
    fileBytes.length > IMPORT_LIMITS.fileBytes ||
    unzippedByteCount > IMPORT_LIMITS.unzippedBytes
  ) {
    throw new Error('Your library is too large for one backup file.');
  }
  return fileBytes;
}
