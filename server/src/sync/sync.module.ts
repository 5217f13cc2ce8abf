import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BulkInsertService } from './bulk-insert.service';
import { Epoch } from './entities/epoch.entity';
import { RevocationEntity } from './entities/revocation.entity';
import { Space } from './entities/space.entity';
import { LibraryLoader } from './library.loader';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { RecordsRepository } from './records.repository';
import { RECORD_ENTITIES } from './recordTables';
import { RevocationsRepository } from './revocations.repository';
import { SpacesService } from './spaces.service';
import { SyncController } from './sync.controller';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      Epoch,
      Space,
      RevocationEntity,
      ...Object.values(RECORD_ENTITIES),
    ]),
  ],
  controllers: [SyncController],
  providers: [
    BulkInsertService,
    PullService,
    PushService,
    RecordsRepository,
    RevocationsRepository,
    SpacesService,
    LibraryLoader,
  ],
  exports: [
    LibraryLoader,
    RecordsRepository,
    RevocationsRepository,
    SpacesService,
  ],
})
export class SyncModule {}
