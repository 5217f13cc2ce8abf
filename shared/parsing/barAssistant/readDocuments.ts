import {
  ImportError,
  assertFileSize,
  decodeUtf8,
  isZip,
  readZip,
} from '../importFiles';
import { IMPORT_LIMITS } from '../importLimits';
import type { Task } from '../task';
import type { Omission } from './types';

export interface JsonDocument {
  /** Identifies the document to the user if `json` has no readable name. */
  label: string;
  json: unknown;
}

export interface PackDocuments {
  cocktails: JsonDocument[];
  ingredients: JsonDocument[];
  /** Null for a JSON file. */
  methods: JsonDocument[] | null;
  omissions: Omission[];
}

/** These match at any depth. The "._data.json" entries that macOS adds do not match. */
const ENTRY_PATTERNS = [
  {
    kind: 'cocktails',
    pattern: /(^|\/)cocktails\/[^/]+\/(data|recipe)\.json$/,
  },
  { kind: 'ingredients', pattern: /(^|\/)ingredients\/[^/]+\/data\.json$/ },
  { kind: 'methods', pattern: /(^|\/)base_methods\.json$/ },
] as const;

/** Windows PowerShell writes entry paths with backslashes. */
const getEntryKind = (path: string) =>
  ENTRY_PATTERNS.find(({ pattern }) => pattern.test(path.replace(/\\/g, '/')))
    ?.kind;

function assertRecordCount(recordCount: number) {
  if (recordCount > IMPORT_LIMITS.rowCount) {
    throw new ImportError(
      `This file has more than ${IMPORT_LIMITS.rowCount.toLocaleString('en')} recipes and ingredients. Split it into smaller files and import each one.`,
    );
  }
}

function parseJson(bytes: Uint8Array): unknown {
  const text = decodeUtf8(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(
      'This file is not valid JSON. Export it again from Bar Assistant, as JSON or as a datapack.',
    );
  }
}

function readJsonFile(bytes: Uint8Array): PackDocuments {
  const items: unknown[] = [parseJson(bytes)].flat();
  assertRecordCount(items.length);
  return {
    cocktails: items.map((json, index) => ({
      label: `Recipe ${index + 1}`,
      json,
    })),
    ingredients: [],
    methods: null,
    omissions: [],
  };
}

function* readArchive(bytes: Uint8Array): Task<PackDocuments> {
  const entries = Object.entries(readZip(bytes, path => !!getEntryKind(path)));
  assertRecordCount(entries.length);
  const documents: JsonDocument[] = [];
  const omissions: Omission[] = [];
  for (const [index, [path, content]] of entries.entries()) {
    yield index / entries.length;
    try {
      documents.push({ label: path, json: parseJson(content) });
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      omissions.push({ name: path, reason: error.message });
    }
  }
  const filterByKind = (kind: ReturnType<typeof getEntryKind>) =>
    documents.filter(({ label }) => getEntryKind(label) === kind);
  return {
    cocktails: filterByKind('cocktails'),
    ingredients: filterByKind('ingredients'),
    methods: filterByKind('methods'),
    omissions,
  };
}

export function* readDocuments(bytes: Uint8Array): Task<PackDocuments> {
  assertFileSize(bytes.length);
  return isZip(bytes) ? yield* readArchive(bytes) : readJsonFile(bytes);
}
