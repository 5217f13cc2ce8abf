import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PublicUrl } from '../common/public-url.decorator';
import { User } from '../users/entities/user.entity';
import {
  InviteDto,
  TeamDetailsDto,
  TeamDto,
  TeamShareReplyDto,
} from './dto/replies.dto';
import { InviteRoleDto, TeamNameDto, TeamShareDto } from './dto/requests.dto';
import { InvitesService } from './invites.service';
import { TeamSharingService } from './team-sharing.service';
import { TeamsService } from './teams.service';

@Controller('teams')
export class TeamsController {
  constructor(
    private readonly teams: TeamsService,
    private readonly invites: InvitesService,
    private readonly sharing: TeamSharingService,
  ) {}

  @Post()
  @ApiCreatedResponse({
    type: TeamDto,
    description: 'A team in the caller’s currency.',
  })
  createTeam(@Caller() user: User, @Body() { name }: TeamNameDto) {
    return this.teams.createTeam(user, name);
  }

  @Get(':id')
  @ApiOkResponse({
    type: TeamDetailsDto,
    description: 'Only the owner gets the invites.',
  })
  getTeam(
    @Caller() user: User,
    @IdParam('id') teamId: string,
    @PublicUrl() publicUrl: string,
  ) {
    return this.teams.getDetails(user.id, teamId, publicUrl);
  }

  @Patch(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The team is renamed.' })
  renameTeam(
    @Caller() user: User,
    @IdParam('id') teamId: string,
    @Body() { name }: TeamNameDto,
  ) {
    return this.teams.renameTeam(user.id, teamId, name);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'The team’s records are now the owner’s.',
  })
  dissolveTeam(@Caller() user: User, @IdParam('id') teamId: string) {
    return this.teams.dissolveTeam(user.id, teamId);
  }

  @Post(':id/invites')
  @ApiCreatedResponse({
    type: InviteDto,
    description: 'Anyone can use it until it expires or is revoked.',
  })
  createInvite(
    @Caller() user: User,
    @IdParam('id') teamId: string,
    @Body() { role }: InviteRoleDto,
    @PublicUrl() publicUrl: string,
  ) {
    return this.invites.createInvite(user.id, teamId, role, publicUrl);
  }

  @Post(':id/records')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: TeamShareReplyDto,
    description:
      'Private records and their dependencies are moved; another team’s are copied.',
  })
  shareRecords(
    @Caller() user: User,
    @IdParam('id') teamId: string,
    @Body() { recordIds }: TeamShareDto,
  ) {
    return this.sharing.shareRecords(user.id, teamId, recordIds);
  }
}
