import {
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Res,
  UseFilters,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { Caller } from '../auth/decorators/caller.decorator';
import { Public } from '../auth/decorators/public.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PublicUrl } from '../common/public-url.decorator';
import { buildDeepLink } from '../pages/layout';
import { sendJsonOrPage } from '../pages/sendJsonOrPage';
import { UnavailableLinkFilter } from '../pages/unavailable-link.filter';
import { User } from '../users/entities/user.entity';
import { InvitePreviewDto, TeamDto } from './dto/replies.dto';
import { renderInvitePage } from './invitePage';
import { InvitesService } from './invites.service';

@Controller('invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get(':token')
  @Public()
  @UseFilters(UnavailableLinkFilter)
  @ApiOkResponse({
    type: InvitePreviewDto,
    description: 'What accepting would give. A browser gets a page.',
  })
  async previewInvite(
    @IdParam('token') token: string,
    @PublicUrl() publicUrl: string,
    @Res() response: Response,
  ) {
    const preview = await this.invites.previewInvite(token);
    sendJsonOrPage(response, preview, () =>
      renderInvitePage(preview, buildDeepLink('invites', token, publicUrl)),
    );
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
