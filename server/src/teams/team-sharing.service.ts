import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { TeamShareReply } from '../../../shared/api/teams';
import { omitSourceLink } from '../../../shared/links/following';
import { createCopy, redirectReferences } from '../../../shared/records/copies';
import { derivedId } from '../../../shared/records/derivedId';
import type { Edit } from '../../../shared/records/edits';
import type { BarRecord } from '../../../shared/records/types';
import { redactUnownedPrices } from '../../../shared/teams/redaction';
import { planTeamShare } from '../../../shared/teams/sharePlan';
import { FieldsException } from '../common/fields.exception';
import { toServerRow } from '../sync/applyServerEdit';
import { LibraryLoader } from '../sync/library.loader';
import { RecordsRepository } from '../sync/records.repository';
import { SpacesService } from '../sync/spaces.service';
import { requireRole } from './requireRole';

function requireShareable(record: BarRecord | undefined): BarRecord {
  if (!record || record.deleted) {
    throw new NotFoundException(
      'That isn’t in your synced library. Sync, and try again.',
    );
  }
  if (record.entity === 'event') {
    throw new FieldsException({ recordIds: 'Events stay private.' });
  }
  return record;
}

@Injectable()
export class TeamSharingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly spaces: SpacesService,
    private readonly records: RecordsRepository,
    private readonly loader: LibraryLoader,
  ) {}

  shareRecords(
    userId: string,
    teamId: string,
    recordIds: string[],
  ): Promise<TeamShareReply> {
    return this.dataSource.transaction(async db => {
      const reach = await this.spaces.lockReach(db, userId);
      const { space } = requireRole(reach, teamId, 'editor');
      const sources = await this.loader.loadWithDependencies(
        db,
        reach.spaces,
        recordIds,
      );
      const roots = recordIds.map(id =>
        requireShareable(sources.rows.get(id)?.record),
      );
      const { moved, copied } = planTeamShare(roots, sources.library, teamId);

      const copyIds = new Map(
        copied.map(({ id }) => [id, derivedId(teamId, id)]),
      );
      const existingCopies = await this.loader.loadWithDependencies(
        db,
        [space],
        [...copyIds.values()],
      );
      const copyEdits = copied
        .map(source => redactUnownedPrices(source, userId, reach.teams))
        .map(source => createCopy(source, copyIds))
        .map((copy): Edit => ({
          before: existingCopies.rows.get(copy.id)?.record ?? null,
          after: copy,
        }))
        // The team may have edited an earlier copy, so only a deleted one is replaced.
        .filter(({ before }) => before === null || before.deleted);
      const moveEdits = moved.map(record => ({
        before: record,
        after: redirectReferences(record, copyIds),
      }));

      const storedRows = new Map([...sources.rows, ...existingCopies.rows]);
      const rows = [...copyEdits, ...moveEdits].map(({ before, after }) =>
        toServerRow(
          { before, after: omitSourceLink(after) },
          { ownerId: userId, teamId },
          storedRows,
        ),
      );
      await this.records.saveRecords(db, reach.spaces, rows);
      return { recordIds: recordIds.map(id => copyIds.get(id) ?? id) };
    });
  }
}
