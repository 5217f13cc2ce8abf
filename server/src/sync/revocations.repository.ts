import { Injectable } from '@nestjs/common';
import { Between, type EntityManager } from 'typeorm';
import type { Revocation } from '../../../shared/sync/wire';
import { RevocationEntity } from './entities/revocation.entity';

@Injectable()
export class RevocationsRepository {
  /** The space must be locked. */
  async addRevocation(
    db: EntityManager,
    spaceId: string,
    revocation: Revocation,
  ) {
    const [[{ seq }]] = await db.query<[[{ seq: string }]]>(
      'UPDATE spaces SET counter = counter + 1 WHERE id = $1 RETURNING counter AS seq',
      [spaceId],
    );
    await db.insert(RevocationEntity, {
      ...revocation,
      spaceId,
      seq,
    });
  }

  /** Those with a sequence number above `start`, up to and including `end`. */
  async findInRange(
    db: EntityManager,
    spaceId: string,
    start: number,
    end: number,
  ): Promise<Revocation[]> {
    const rows = await db.find(RevocationEntity, {
      where: { spaceId, seq: Between(String(start + 1), String(end)) },
      order: { seq: 'ASC' },
    });
    return rows.map(({ teamId, copyScope, recordIds }) => ({
      teamId,
      copyScope,
      recordIds,
    }));
  }
}
