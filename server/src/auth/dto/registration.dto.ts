import type { Registration } from '../../../../shared/api/account';
import { Follows } from '../../common/validation';
import { displayName, email, newPassword } from '../../users/accountFields';
import { SettingsDto } from '../../users/dto/settings.dto';

export class RegistrationDto extends SettingsDto implements Registration {
  @Follows(email)
  email!: string;

  @Follows(newPassword)
  password!: string;

  @Follows(displayName)
  displayName!: string;
}
