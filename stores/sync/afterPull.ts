import { dequal } from 'dequal';
import type { Settings } from '../../shared/records/settings';
import { checkRecord } from '../../shared/records/validate';
import type { PullReply } from '../../shared/sync/wire';
import type { Contents, Delta } from '../disk/contents';
import { unsentSettings } from './queue';
import { clockSetBy } from './serverTime';
import { underUnsent } from './underUnsent';

/** What one page of a pull changes on the phone. An empty page changes nothing, so polling writes nothing. */
export function afterPull(
  contents: Contents,
  reply: PullReply,
  phoneTime: number,
): Delta {
  const { library, outbox } = contents;
  const records = reply.records.map(sent => {
    const { record } = checkRecord(sent);
    if (!record) {
      throw new Error(
        'The server sent something that this version can’t read. Update Pourbook to sync.',
      );
    }
    return underUnsent(
      record,
      library[record.entity].get(record.id),
      outbox.get(record.id),
    );
  });

  const agreed: Settings = {
    unit: reply.profile.unit,
    currency: reply.profile.currency,
  };
  const settings = { ...agreed, ...unsentSettings(contents) };
  const sync = { ...contents.sync, cursor: reply.cursor, settings: agreed };
  return {
    records,
    clock: clockSetBy(reply.time, contents.clock, phoneTime),
    settings: dequal(settings, contents.settings) ? undefined : settings,
    sync: dequal(sync, contents.sync) ? undefined : sync,
  };
}
