import { ENTITIES } from '../../shared/records/enums';
import { recordsIn } from '../../shared/records/library';
import type { Settings } from '../../shared/records/settings';
import { WHOLE_RECORD } from '../../shared/sync/applyEdit';
import { lastChangeIn } from '../../shared/sync/merge';
import type { Change } from '../../shared/sync/wire';
import { getAccess } from '../../shared/teams/access';
import type { Contents, Delta } from '../disk/contents';

/** What there is to push, ingredients before the drinks that use them. A refused edit waits for another. */
export function unsentChanges({ library, outbox, sync }: Contents): Change[] {
  const changes: Change[] = [];
  for (const entity of ENTITIES) {
    outbox.forEach((paths, id) => {
      const record = library[entity].get(id);
      if (record && sync.refusals[id]?.change !== lastChangeIn(paths)) {
        changes.push({ record, paths });
      }
    });
  }
  return changes;
}

/** The settings that were changed on this phone since it last agreed with the server. */
export function unsentSettings({
  settings,
  sync,
}: Contents): Partial<Settings> {
  const agreed = sync.settings ?? settings;
  return {
    ...(settings.unit !== agreed.unit && { unit: settings.unit }),
    ...(settings.currency !== agreed.currency && {
      currency: settings.currency,
    }),
  };
}

/** For a server that was restored from a backup: everything goes again, with the stamps that it has. */
export function queueEverything({ library, clock, sync }: Contents): Delta {
  const changes = clock.changes + 1;
  return {
    outbox: new Map(
      recordsIn(library)
        .filter(record => getAccess(record.teamId, sync.teams).canEdit)
        .map(({ id }) => [id, { [WHOLE_RECORD]: changes }]),
    ),
    clock: { ...clock, changes },
    sync: { ...sync, cursor: null },
  };
}
