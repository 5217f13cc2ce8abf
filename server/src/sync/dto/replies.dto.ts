import { ApiProperty } from '@nestjs/swagger';
import type { BarRecord } from '../../../../shared/records/types';
import type {
  ChangeResult,
  PullReply,
  PushReply,
} from '../../../../shared/sync/wire';
import { ProfileDto } from '../../users/dto/profile.dto';
import { CHANGE_RESULT, RECORD } from './schemas';

class SyncReplyDto {
  @ApiProperty({ description: 'The server’s clock, in milliseconds.' })
  time!: number;

  @ApiProperty({ description: 'Send it as `since` next time.' })
  cursor!: string;
}

export class PushReplyDto extends SyncReplyDto implements PushReply {
  @ApiProperty({
    type: 'array',
    items: CHANGE_RESULT,
    description: 'One for each change, in order.',
  })
  results!: ChangeResult[];
}

export class PullReplyDto extends SyncReplyDto implements PullReply {
  @ApiProperty()
  profile!: ProfileDto;

  @ApiProperty({ type: 'array', items: RECORD })
  records!: BarRecord[];

  @ApiProperty({
    description:
      'At most this many records are still to come. Pull again until it is 0.',
  })
  remaining!: number;
}
