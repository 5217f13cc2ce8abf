import type { BarRecord } from '../../shared/records/types';
import { checkRecord } from '../../shared/records/validate';
import { mergeChange } from '../../shared/sync/merge';
import type { ChangedPaths } from '../../shared/sync/wire';

/** The server's record with this phone's unsent edits laid over it. */
export function underUnsent(
  remote: BarRecord,
  local: BarRecord | undefined,
  paths: ChangedPaths | null | undefined,
): BarRecord {
  if (!local || !paths) {
    return remote;
  }
  // Together they may break a limit. The phone's version then stays, and the server's refusal says why.
  return (
    checkRecord(mergeChange(remote, { record: local, paths })).record ?? local
  );
}
