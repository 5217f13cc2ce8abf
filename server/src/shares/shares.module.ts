import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SyncModule } from '../sync/sync.module';
import { TeamsModule } from '../teams/teams.module';
import { ShareLinkEntity } from './entities/share-link.entity';
import { ShareLinksRepository } from './share-links.repository';
import { SharesController } from './shares.controller';
import { SharesService } from './shares.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([ShareLinkEntity]),
    SyncModule,
    TeamsModule,
  ],
  controllers: [SharesController],
  providers: [ShareLinksRepository, SharesService],
})
export class SharesModule {}
