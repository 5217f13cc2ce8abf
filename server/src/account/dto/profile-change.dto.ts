import type { ProfileChange } from '../../../../shared/api/account';
import { Follows } from '../../common/validation';
import { displayName } from '../../users/accountFields';
import { SettingsDto } from '../../users/dto/settings.dto';

export class ProfileChangeDto extends SettingsDto implements ProfileChange {
  @Follows(displayName.optional())
  displayName?: string;
}
