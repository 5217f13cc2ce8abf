import { dequal } from 'dequal';
import type { Settings } from '../../shared/records/settings';
import { checkRecord } from '../../shared/records/validate';
import type { PullReply } from '../../shared/sync/wire';
import {
  chainDeltas,
  type Contents,
  type Delta,
  joinDeltas,
  withDelta,
} from '../disk/contents';
import { removeFormerTeams, updateTeams } from './formerTeams';
import { unsentSettings } from './queue';
import { clockSetBy } from './serverTime';
import { underUnsent } from './underUnsent';

function storePage(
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
  return {
    records,
    clock: clockSetBy(reply.time, contents.clock, phoneTime),
    settings: dequal(settings, contents.settings) ? undefined : settings,
    sync: {
      ...contents.sync,
      cursor: reply.cursor,
      userId: reply.profile.id,
      settings: agreed,
    },
  };
}

/** What one page of a pull changes on the phone. An empty page changes nothing, so polling writes nothing. */
export function applyPullReply(
  contents: Contents,
  reply: PullReply,
  phoneTime: number,
): Delta {
  let delta = chainDeltas(contents, [
    current => updateTeams(current, reply),
    current => storePage(current, reply, phoneTime),
  ]);
  if (reply.remaining === 0 && !dequal(delta.sync?.formerTeams, {})) {
    delta = joinDeltas(
      delta,
      removeFormerTeams(withDelta(contents, delta), reply.time),
    );
  }
  return dequal(delta.sync, contents.sync)
    ? { ...delta, sync: undefined }
    : delta;
}
