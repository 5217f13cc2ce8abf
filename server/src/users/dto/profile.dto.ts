import { ApiProperty } from '@nestjs/swagger';
import type { Profile } from '../../../../shared/api/account';
import { DISPLAY_UNITS } from '../../../../shared/records/enums';

export class ProfileDto implements Profile {
  @ApiProperty()
  id!: string;

  @ApiProperty({ format: 'email' })
  email!: string;

  @ApiProperty()
  emailConfirmed!: boolean;

  @ApiProperty()
  displayName!: string;

  @ApiProperty({ type: String, enum: DISPLAY_UNITS })
  unit!: Profile['unit'];

  @ApiProperty({ description: 'An ISO 4217 code.' })
  currency!: string;
}
