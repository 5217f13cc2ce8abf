import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { DisconnectSignal } from '../common/disconnect-signal.decorator';
import { ModelService } from '../model/model.service';
import { User } from '../users/entities/user.entity';
import { ScanReplyDto, ScanRequestDto } from './dto/scan.dto';
import { validateImage } from './prepareImage';
import { scanRecipe } from './scanRecipe';

@Controller('ai/scan')
export class ScanController {
  constructor(private readonly model: ModelService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: ScanReplyDto,
    description: 'A draft of the recipe in the image. No recipe is saved.',
  })
  async scanImage(
    @Caller() user: User,
    @Body() body: ScanRequestDto,
    @DisconnectSignal() signal: AbortSignal,
  ) {
    const image = Buffer.from(body.image, 'base64');
    await validateImage(image);
    return this.model.runCharged({
      key: { userId: user.id, action: 'scan', requestId: body.requestId },
      signal,
      produceResult: runTask => scanRecipe(runTask, image),
    });
  }
}
