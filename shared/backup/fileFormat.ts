import { z } from 'zod';
import { IMPORT_LIMITS } from '../parsing/importLimits';
import * as field from '../records/fields';
import { settingsSchema } from '../records/settings';

// This is a released format. See docs/backup.md before changing it.

export const FORMAT_NAME = 'pourbook-backup';
export const FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';

export const RECORDS_PER_PAGE = 200;
export const MANIFEST_PATH = 'pourbook-backup.json';
export const CHECKSUM_PATH = 'checksum.txt';
export const getPagePath = (pageIndex: number) =>
  `records/${pageIndex + 1}.json`;

/** The part of the manifest that no version may change. */
export const versionSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

export const manifestSchema = versionSchema.extend({
  createdOn: z.iso.date(),
  accountId: field.id.nullable(),
  settings: settingsSchema,
  pageCount: z
    .int()
    .min(0)
    .max(IMPORT_LIMITS.rowCount / RECORDS_PER_PAGE),
});

export type Manifest = z.infer<typeof manifestSchema>;
