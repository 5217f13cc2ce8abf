import { ApiProperty } from '@nestjs/swagger';
import type { AiReply, AiRequest } from '../../../../shared/api/credits';
import * as field from '../../../../shared/records/fields';
import { Follows } from '../../common/validation';

export class AiRequestDto implements AiRequest {
  @Follows(
    field.id.describe('Reuse it for a retry, which is then not charged again.'),
  )
  requestId!: string;
}

export class AiReplyDto implements AiReply {
  @ApiProperty({ description: 'The caller’s credits after this request.' })
  balance!: number;
}
