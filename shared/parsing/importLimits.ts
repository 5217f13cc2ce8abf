export const IMPORT_LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  rowCount: 100_000,
  unzippedBytes: 200 * 1024 * 1024,
} as const;
