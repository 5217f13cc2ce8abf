import { z } from 'zod';
import { useCommit } from '../../hooks/useCommit';
import { useNote } from '../../hooks/useNote';
import type { Photo } from '../../services/device/types';
import { scanResultSchema } from '../../shared/api/scan';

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
    createJob: (newPhoto: Photo) => saveNotes({ status: 'unsent' }, newPhoto),
    deleteJob: () => saveNotes(null, null),
  };
}
