import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { User } from '../users/entities/user.entity';
import { CreditsService } from './credits.service';
import { CreditStatusDto } from './dto/credit-status.dto';

@Controller('credits')
export class CreditsController {
  constructor(private readonly credits: CreditsService) {}

  @Get()
  @ApiOkResponse({
    type: CreditStatusDto,
    description: 'The balance and its latest entries.',
  })
  getStatus(@Caller() user: User) {
    return this.credits.getStatus(user);
  }
}
