import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Patch,
} from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { User } from '../users/entities/user.entity';
import { MemberRoleDto } from './dto/requests.dto';
import { MembershipsService } from './memberships.service';

@Controller('memberships')
export class MembershipsController {
  constructor(private readonly memberships: MembershipsService) {}

  @Patch(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description:
      '"owner" hands the team over. "viewer" also revokes the team’s editor invites.',
  })
  setRole(
    @Caller() user: User,
    @IdParam('id') membershipId: string,
    @Body() { role }: MemberRoleDto,
  ) {
    return this.memberships.setRole(user.id, membershipId, role);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description:
      'A member leaves, or the owner removes one, which also revokes the team’s invites.',
  })
  removeMember(@Caller() user: User, @IdParam('id') membershipId: string) {
    return this.memberships.removeMember(user.id, membershipId);
  }
}
