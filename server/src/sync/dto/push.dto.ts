import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize } from 'class-validator';
import { z } from 'zod';
import { SYNC_LIMITS } from '../../../../shared/sync/wire';
import { Follows } from '../../common/validation';
import { CHANGE } from './schemas';
import { SinceDto } from './since.dto';

export class PushDto extends SinceDto {
  @Follows(
    z
      .string('Send the device’s id')
      .regex(/^[\w-]{1,32}$/, 'Send the device’s id'),
  )
  device!: string;

  @ArrayMaxSize(SYNC_LIMITS.batch, {
    message: `Send a list of at most ${SYNC_LIMITS.batch} changes`,
  })
  @ApiProperty({ type: 'array', maxItems: SYNC_LIMITS.batch, items: CHANGE })
  changes!: unknown[];
}
