import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  Res,
  UseFilters,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { sharedContentSchema } from '../../../shared/api/shares';
import { Caller } from '../auth/decorators/caller.decorator';
import { Public } from '../auth/decorators/public.decorator';
import { IdParam } from '../common/id-param.decorator';
import { PublicUrl } from '../common/public-url.decorator';
import { buildDeepLink } from '../pages/layout';
import { sendJsonOrPage } from '../pages/sendJsonOrPage';
import { UnavailableLinkFilter } from '../pages/unavailable-link.filter';
import { User } from '../users/entities/user.entity';
import { CreateShareDto } from './dto/create-share.dto';
import { ShareLinkDto } from './dto/share-link.dto';
import { renderSharePage } from './page/sharePage';
import { SharesService } from './shares.service';

const CONTENT_SCHEMA: object = z.toJSONSchema(sharedContentSchema, {
  target: 'openapi-3.0',
});

@Controller('shares')
export class SharesController {
  constructor(private readonly shares: SharesService) {}

  @Post()
  @ApiCreatedResponse({
    type: ShareLinkDto,
    description:
      'A link to a private record, or to one of a team in which the caller is owner or editor.',
  })
  createLink(
    @Caller() user: User,
    @Body() request: CreateShareDto,
    @PublicUrl() publicUrl: string,
  ) {
    return this.shares.createLink(user, request, publicUrl);
  }

  @Get()
  @ApiOkResponse({
    type: [ShareLinkDto],
    description:
      'The caller’s live links, and every live link that shows the specs of a team that they own.',
  })
  listLinks(@Caller() user: User, @PublicUrl() publicUrl: string) {
    return this.shares.listLinks(user.id, publicUrl);
  }

  @Get(':token')
  @Public()
  @UseFilters(UnavailableLinkFilter)
  @ApiOkResponse({
    description:
      'The current spec, without prices. The page also takes `recipe`, `serves` and `unit` in the query.',
    content: {
      'application/json': { schema: CONTENT_SCHEMA },
      'text/html': {},
    },
  })
  async openLink(
    @IdParam('token') token: string,
    @Query() query: object,
    @PublicUrl() publicUrl: string,
    @Res() response: Response,
  ) {
    const content = await this.shares.getContent(token);
    sendJsonOrPage(response, content, () =>
      renderSharePage(
        content,
        query,
        buildDeepLink('shares', token, publicUrl),
      ),
    );
  }

  @Delete(':token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'Revoked, by its creator or by the team’s owner.',
  })
  revokeLink(@Caller() user: User, @IdParam('token') token: string) {
    return this.shares.revokeLink(user.id, token);
  }
}
