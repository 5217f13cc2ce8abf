import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { z } from 'zod';
import {
  IMAGE_TOO_LARGE_MESSAGE,
  SCAN_LIMITS,
  type ScanReply,
  type ScanRequest,
} from '../../../../shared/api/scan';
import {
  type RecipeDraft,
  recipeDraftSchema,
} from '../../../../shared/review/recipeDraft';
import { Follows } from '../../common/validation';
import { AiReplyDto, AiRequestDto } from '../../model/dto/ai-request.dto';

export class ScanRequestDto extends AiRequestDto implements ScanRequest {
  @Follows(
    z
      .string('Send one image, in base64')
      .max(SCAN_LIMITS.imageLength, IMAGE_TOO_LARGE_MESSAGE)
      .describe('A JPEG, PNG, WebP or GIF file, in base64. It is not stored.'),
  )
  image!: string;
}

export class ScanReplyDto extends AiReplyDto implements ScanReply {
  @ApiProperty({
    allOf: [z.toJSONSchema(recipeDraftSchema, { target: 'openapi-3.0' })],
  } as ApiPropertyOptions)
  draft!: RecipeDraft;

  @ApiProperty({
    description: 'How many recipes the image shows. The draft is one of them.',
  })
  recipeCount!: number;
}
