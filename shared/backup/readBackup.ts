import CRC32 from 'crc-32';
import {
  decodeUtf8,
  ImportError,
  isZip,
  readZip,
} from '../parsing/importFiles';
import { IMPORT_LIMITS } from '../parsing/importLimits';
import type { Task } from '../parsing/task';
import type { BarRecord } from '../records/types';
import { checkRecord } from '../records/validate';
import {
  CHECKSUM_PATH,
  FORMAT_VERSION,
  getPagePath,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
  versionSchema,
} from './fileFormat';
import type { Backup } from './types';

const NOT_A_BACKUP_MESSAGE =
  'This isn’t a Pourbook backup. Choose the ZIP file named “Pourbook backup”, just as it was saved. Spreadsheets are imported from the Pantry.';
const NEWER_VERSION_MESSAGE =
  'This backup was made by a newer version of Pourbook. Update the app, then try again.';
const DAMAGED_MESSAGE =
  'This backup is damaged, so nothing was restored. Download it again, or choose another backup.';

/** Returns a reader for paths relative to the manifest. Zipping an extracted backup again adds a directory. */
function openArchive(fileBytes: Uint8Array) {
  const isManifest = (path: string) => path.split('/').pop() === MANIFEST_PATH;
  const [manifestPath] = isZip(fileBytes)
    ? Object.keys(readZip(fileBytes, isManifest))
    : [];
  if (!manifestPath) {
    throw new ImportError(NOT_A_BACKUP_MESSAGE);
  }
  const directory = manifestPath.slice(0, -MANIFEST_PATH.length);
  return (relativePath: string) => {
    const [entryBytes] = Object.values(
      readZip(fileBytes, path => path === directory + relativePath),
    );
    if (!entryBytes) {
      throw new ImportError(DAMAGED_MESSAGE);
    }
    return entryBytes;
  };
}

function parseJson(entryBytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(entryBytes));
  } catch {
    throw new ImportError(DAMAGED_MESSAGE);
  }
}

function parseManifest(entryBytes: Uint8Array): Manifest {
  const json = parseJson(entryBytes);
  const version = versionSchema.safeParse(json).data?.version;
  if (version !== undefined && version > FORMAT_VERSION) {
    throw new ImportError(NEWER_VERSION_MESSAGE);
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  return manifest;
}

function parsePage(entryBytes: Uint8Array): BarRecord[] {
  const json = parseJson(entryBytes);
  if (!Array.isArray(json)) {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  return json.map(input => {
    const { record } = checkRecord(input);
    if (!record) {
      throw new ImportError(DAMAGED_MESSAGE);
    }
    return record;
  });
}

/** Returns the whole backup, or throws an `ImportError`. */
export function* readBackup(fileBytes: Uint8Array): Task<Backup> {
  const readEntry = openArchive(fileBytes);
  const manifestBytes = readEntry(MANIFEST_PATH);
  const { createdOn, accountId, settings, pageCount } =
    parseManifest(manifestBytes);

  const pages: BarRecord[][] = [];
  let checksum = CRC32.buf(manifestBytes);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    yield pageIndex / pageCount;
    const pageBytes = readEntry(getPagePath(pageIndex));
    checksum = CRC32.buf(pageBytes, checksum);
    pages.push(parsePage(pageBytes));
  }

  const records = pages.flat();
  const idCount = new Set(records.map(record => record.id)).size;
  if (
    checksum !== parseJson(readEntry(CHECKSUM_PATH)) ||
    idCount !== records.length ||
    records.length > IMPORT_LIMITS.rowCount
  ) {
    throw new ImportError(DAMAGED_MESSAGE);
  }
  return { createdOn, accountId, settings, records };
}
