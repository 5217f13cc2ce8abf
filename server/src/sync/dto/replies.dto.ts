import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import type { BarRecord } from '../../../../shared/records/types';
import type { PulledRecord } from '../../../../shared/sync/pulledRecord';
import type {
  ChangeResult,
  PullReply,
  PushReply,
  Revocation,
} from '../../../../shared/sync/wire';
import { TeamDto } from '../../teams/dto/replies.dto';
import { ProfileDto } from '../../users/dto/profile.dto';
import { CHANGE_RESULT, PULLED_RECORD, RECORD } from './schemas';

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

  @ApiPropertyOptional({
    type: 'array',
    items: RECORD,
    description: 'The records that merging made `results` refer to.',
  })
  dependencies?: BarRecord[];
}

class RevocationDto implements Revocation {
  @ApiProperty()
  teamId!: string;

  @ApiProperty({
    description: 'The scope from which the ids of private copies are derived.',
  })
  copyScope!: string;

  @ApiProperty({
    type: [String],
    description: 'The records that the caller contributed.',
  })
  recordIds!: string[];
}

export class PullReplyDto extends SyncReplyDto implements PullReply {
  @ApiProperty()
  profile!: ProfileDto;

  @ApiProperty({ type: [TeamDto] })
  teams!: TeamDto[];

  @ApiProperty({ type: [RevocationDto] })
  revocations!: RevocationDto[];

  @ApiProperty({ type: 'array', items: PULLED_RECORD })
  records!: PulledRecord[];

  @ApiProperty({
    description:
      'At most this many records are still to come. Pull again until it is 0.',
  })
  remaining!: number;
}
