import type { PasswordReset } from '../../../../shared/api/account';
import { Follows } from '../../common/validation';
import { code, email, newPassword } from '../../users/accountFields';

export class ResetRequestDto {
  @Follows(email)
  email!: string;
}

export class PasswordResetDto extends ResetRequestDto implements PasswordReset {
  @Follows(code)
  code!: string;

  @Follows(newPassword)
  password!: string;
}
