import {
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { Public } from '../auth/decorators/public.decorator';
import { IdParam } from '../common/id-param.decorator';
import { User } from '../users/entities/user.entity';
import { InvitePreviewDto, TeamDto } from './dto/replies.dto';
import { InvitesService } from './invites.service';

@Controller('invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get(':token')
  @Public()
  @ApiOkResponse({
    type: InvitePreviewDto,
    description: 'What accepting would give.',
  })
  previewInvite(@IdParam('token') token: string) {
    return this.invites.previewInvite(token);
  }

  @Post(':token/accept')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: TeamDto,
    description: 'An existing member keeps their role.',
  })
  acceptInvite(@Caller() user: User, @IdParam('token') token: string) {
    return this.invites.acceptInvite(user.id, token);
  }

  @Delete(':token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The invite is revoked.' })
  revokeInvite(@Caller() user: User, @IdParam('token') token: string) {
    return this.invites.revokeInvite(user.id, token);
  }
}
