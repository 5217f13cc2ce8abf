import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import type { Failure } from '../../../../shared/api/failure';

export class FailureDto implements Failure {
  @ApiProperty()
  statusCode!: number;

  @ApiProperty({ description: 'A sentence that can be shown to the user.' })
  message!: string;

  @ApiPropertyOptional({
    description: 'What is wrong with each field of the request.',
    type: 'object',
    additionalProperties: { type: 'string' },
  })
  fields?: Record<string, string>;
}
