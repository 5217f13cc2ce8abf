import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { DisconnectSignal } from '../common/disconnect-signal.decorator';
import { ModelService } from '../model/model.service';
import type { User } from '../users/entities/user.entity';
import { ResearchReplyDto, ResearchRequestDto } from './dto/research.dto';
import { researchProduct } from './researchProduct';

@Controller('ai/research')
export class ResearchController {
  constructor(private readonly model: ModelService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: ResearchReplyDto,
    description:
      'Suggested fields with their sources. With none, the status is 422 and nothing is charged.',
  })
  createSuggestions(
    @Body() { requestId, product }: ResearchRequestDto,
    @Caller() user: User,
    @DisconnectSignal() signal: AbortSignal,
  ) {
    return this.model.runCharged({
      key: { userId: user.id, action: 'research', requestId },
      signal,
      produceResult: runTask => researchProduct(runTask, product),
    });
  }
}
