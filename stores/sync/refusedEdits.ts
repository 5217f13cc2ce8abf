import { createCopyName } from '../../shared/bar/changes';
import { createCopy, createRedirectEdits } from '../../shared/records/copies';
import { freshIdentity } from '../../shared/records/drafts';
import { add } from '../../shared/records/edits';
import { recordsIn } from '../../shared/records/library';
import type { BarRecord } from '../../shared/records/types';
import { WHOLE_RECORD } from '../../shared/sync/applyEdit';
import { redactPriceHistory, redactPrices } from '../../shared/teams/redaction';
import {
  type Contents,
  type Delta,
  joinDeltas,
  withDelta,
} from '../disk/contents';
import { stampEdits } from '../stampEdits';

/** The next pull replaces or removes such a record, so it can stay readable until then. */
const existsInTeam = (record: BarRecord) =>
  record.teamId !== null && record.version > 0;

/** A team's price is copied only if the user contributed the record or edited that price. */
function prepareCopySource(
  record: BarRecord,
  { library, outbox, sync }: Contents,
): BarRecord {
  if (!existsInTeam(record)) {
    return record;
  }
  const paths = outbox.get(record.id) ?? {};
  const keepsPrice =
    record.entity !== 'product' ||
    record.ownerId === sync.userId ||
    'price' in paths ||
    WHOLE_RECORD in paths;
  return {
    ...(keepsPrice ? redactPriceHistory(record) : redactPrices(record)),
    name: createCopyName(record, library),
  };
}

/** Dequeues `refused`, keeps each as a private copy, and makes their teams read-only. */
export function keepRefusedEdits(
  contents: Contents,
  refused: BarRecord[],
  now: number,
): Delta {
  if (refused.length === 0) {
    return {};
  }
  const dequeuing = {
    dropped: refused.filter(record => !existsInTeam(record)),
    outbox: new Map(refused.map(({ id }) => [id, null])),
  };
  const remaining = withDelta(contents, dequeuing);

  const assignCopyIds = (records: BarRecord[]) =>
    new Map(records.map(({ id }) => [id, freshIdentity().id]));
  const replacementIds = assignCopyIds(dequeuing.dropped);
  const copyIds = new Map([...assignCopyIds(refused), ...replacementIds]);
  const copies = refused.map(record =>
    createCopy(prepareCopySource(record, contents), copyIds),
  );
  const redirects = createRedirectEdits(
    recordsIn(remaining.library),
    replacementIds,
  );
  const edits = [
    ...copies.map(add),
    ...redirects.filter(({ after }) => after.teamId === null),
  ];
  // Stored without being queued. One that has unsent edits will be refused and copied in turn.
  const redirectedTeamRecords = redirects
    .map(({ after }) => after)
    .filter(record => record.teamId !== null);

  const { sync } = contents;
  const refusedTeamIds = new Set(refused.map(record => record.teamId));
  return joinDeltas(
    { ...dequeuing, records: redirectedTeamRecords },
    {
      ...stampEdits(remaining, edits, now).delta,
      sync: {
        ...sync,
        teams: sync.teams.map(team =>
          refusedTeamIds.has(team.id) ? { ...team, role: 'viewer' } : team,
        ),
        refusals: Object.fromEntries(
          Object.entries(sync.refusals).filter(([id]) => !copyIds.has(id)),
        ),
        keptCopies: [
          ...sync.keptCopies,
          ...copies.filter(copy => !copy.deleted).map(copy => copy.id),
        ],
      },
    },
  );
}
