import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Epoch } from './entities/epoch.entity';
import { Space } from './entities/space.entity';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { RecordsRepository } from './records.repository';
import { RECORD_ENTITIES } from './recordTables';
import { SpacesService } from './spaces.service';
import { SyncController } from './sync.controller';

@Module({
  imports: [
    TypeOrmModule.forFeature([Epoch, Space, ...Object.values(RECORD_ENTITIES)]),
  ],
  controllers: [SyncController],
  providers: [PullService, PushService, RecordsRepository, SpacesService],
})
export class SyncModule {}
