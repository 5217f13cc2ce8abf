import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountModule } from '../account/account.module';
import { SyncModule } from '../sync/sync.module';
import { InviteEntity } from './entities/invite.entity';
import { Membership } from './entities/membership.entity';
import { TeamEntity } from './entities/team.entity';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';
import { MembershipsController } from './memberships.controller';
import { MembershipsService } from './memberships.service';
import { PrivateCopiesService } from './private-copies.service';
import { TeamSharingService } from './team-sharing.service';
import { TeamsController } from './teams.controller';
import { TeamsService } from './teams.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([TeamEntity, Membership, InviteEntity]),
    AccountModule,
    SyncModule,
  ],
  controllers: [TeamsController, InvitesController, MembershipsController],
  providers: [
    InvitesService,
    MembershipsService,
    PrivateCopiesService,
    TeamSharingService,
    TeamsService,
  ],
  exports: [MembershipsService],
})
export class TeamsModule {}
