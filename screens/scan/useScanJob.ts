import { z } from 'zod';
import { useCommit } from '../../hooks/useCommit';
import { useNote } from '../../hooks/useNote';
import type { Photo } from '../../services/device/types';
import {
  IMAGE_TOO_LARGE_MESSAGE,
  SCAN_LIMITS,
  scanResultSchema,
} from '../../shared/api/scan';

const JOB_NOTE = 'scanJob';
/** Separate from the job, so that a change of status does not rewrite the image. */
const PHOTO_NOTE = 'scanPhoto';

const photoSchema = z.object({
  base64: z.string(),
  mimeType: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
});

const jobSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('unsent') }),
  // No reply has been stored, so the request may or may not have been charged.
  z.object({ status: z.literal('extracting'), requestId: z.string() }),
  // The server refused this photo, and charged nothing.
  z.object({ status: z.literal('failed'), error: z.string() }),
  z.object({ status: z.literal('review'), result: scanResultSchema }),
]);

export type ScanJob = z.infer<typeof jobSchema>;

/** The picker keeps a PNG lossless, so even a reduced one can exceed the limit. */
const getInitialJob = ({ base64 }: Photo): ScanJob =>
  base64.length > SCAN_LIMITS.imageLength
    ? { status: 'failed', error: IMAGE_TOO_LARGE_MESSAGE }
    : { status: 'unsent' };

/** The account's one unsaved scan on this phone, which survives a restart. */
export function useScanJob() {
  const commit = useCommit();
  const [job, saveJob] = useNote(JOB_NOTE, jobSchema);
  const [photo] = useNote(PHOTO_NOTE, photoSchema);
  const saveNotes = (nextJob: ScanJob | null, nextPhoto: Photo | null) =>
    commit([], { notes: { [JOB_NOTE]: nextJob, [PHOTO_NOTE]: nextPhoto } });
  return {
    job,
    photo,
    saveJob,
    createJob: (newPhoto: Photo) =>
      saveNotes(getInitialJob(newPhoto), newPhoto),
    deleteJob: () => saveNotes(null, null),
  };
}
