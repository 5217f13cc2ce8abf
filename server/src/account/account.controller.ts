import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { ProfileDto } from '../users/dto/profile.dto';
import { User } from '../users/entities/user.entity';
import { toProfile } from '../users/profile';
import { AccountDeletionService } from './account-deletion.service';
import { DeletionDto } from './dto/deletion.dto';
import { ProfileChangeDto } from './dto/profile-change.dto';
import { ProfileService } from './profile.service';

@Controller('account')
export class AccountController {
  constructor(
    private readonly deletions: AccountDeletionService,
    private readonly profiles: ProfileService,
  ) {}

  @Get()
  @ApiOkResponse({ type: ProfileDto, description: 'The caller’s profile.' })
  read(@Caller() user: User) {
    return toProfile(user);
  }

  @Patch()
  @ApiOkResponse({ type: ProfileDto, description: 'The changed profile.' })
  change(@Caller() user: User, @Body() change: ProfileChangeDto) {
    return this.profiles.change(user, change);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'The account and its records are gone.',
  })
  delete(@Caller() user: User, @Body() { password }: DeletionDto) {
    return this.deletions.delete(user, password);
  }
}
