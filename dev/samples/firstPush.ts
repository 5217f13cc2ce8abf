import { add } from '../../shared/records/edits';
import type { BarRecord } from '../../shared/records/types';
import { applyEdit, WHOLE_RECORD } from '../../shared/sync/applyEdit';
import { makeStamp } from '../../shared/sync/clock';
import type { PushRequest } from '../../shared/sync/wire';

/** What a phone would send if it had just made these records. */
export function firstPush(
  device: string,
  records: BarRecord[],
  time = Date.now(),
): PushRequest {
  const stamp = makeStamp(time, 0, device);
  return {
    device,
    changes: records.map(record => ({
      record: applyEdit(undefined, add(record), stamp).record,
      paths: { [WHOLE_RECORD]: 1 },
    })),
  };
}
