import { ApiProperty } from '@nestjs/swagger';
import type { ProfileReply } from '../../../../shared/api/account';
import { DISPLAY_UNITS } from '../../../../shared/records/enums';

export class ProfileDto implements ProfileReply {
  @ApiProperty()
  id!: string;

  @ApiProperty({ format: 'email' })
  email!: string;

  @ApiProperty()
  emailConfirmed!: boolean;

  @ApiProperty()
  displayName!: string;

  @ApiProperty({ type: 'integer' })
  aiCredits!: number;

  @ApiProperty({ type: String, enum: DISPLAY_UNITS })
  unit!: ProfileReply['unit'];

  @ApiProperty({ description: 'An ISO 4217 code.' })
  currency!: string;
}
