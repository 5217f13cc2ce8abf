import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { recordsIn, withRecords } from '../../../shared/records/library';
import type { Library } from '../../../shared/records/types';
import { planPrivateCopies } from '../../../shared/teams/privateCopies';
import { toServerRow } from '../sync/applyServerEdit';
import { LibraryLoader } from '../sync/library.loader';
import { RecordsRepository } from '../sync/records.repository';
import { RevocationsRepository } from '../sync/revocations.repository';
import { getPrivateSpace } from '../sync/spaces.service';
import type { Membership } from './entities/membership.entity';

export interface CopyOptions {
  teamLibrary: Library;
  keepsReadAccess: boolean;
}

@Injectable()
export class PrivateCopiesService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly revocations: RevocationsRepository,
    private readonly loader: LibraryLoader,
  ) {}

  /** Writes a member's copies, and the revocation that tells their phones, to their locked private space. */
  async saveCopies(
    db: EntityManager,
    { userId, teamId, role, accessId: copyScope }: Membership,
    { teamLibrary, keepsReadAccess }: CopyOptions,
  ) {
    const space = getPrivateSpace(userId);
    const { library, rows } = await this.loader.loadAll(db, [space]);
    const teamRecords = recordsIn(teamLibrary);
    // A viewer's contributions were copied when they lost edit access.
    const contributorId = role === 'viewer' ? null : userId;
    const edits = planPrivateCopies(withRecords(library, teamRecords), {
      teamId,
      copyScope,
      contributorId,
      keepsReadAccess,
    });
    await this.records.saveRecords(
      db,
      [space],
      edits.map(edit =>
        toServerRow(edit, { ownerId: userId, teamId: null }, rows),
      ),
    );

    const recordIds = teamRecords
      .filter(record => record.ownerId === userId)
      .map(record => record.id);
    await this.revocations.addRevocation(db, space.id, {
      teamId,
      copyScope,
      recordIds,
    });
  }
}
