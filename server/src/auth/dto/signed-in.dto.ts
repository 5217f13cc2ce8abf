import { ApiProperty } from '@nestjs/swagger';
import type { SignedIn } from '../../../../shared/api/account';
import { ProfileDto } from '../../users/dto/profile.dto';

export class SignedInDto implements SignedIn {
  @ApiProperty({ description: 'The bearer token for later requests.' })
  token!: string;

  @ApiProperty()
  profile!: ProfileDto;
}
