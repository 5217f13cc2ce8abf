import { Follows } from '../../common/validation';
import { code } from '../../users/accountFields';

export class ConfirmationDto {
  @Follows(code)
  code!: string;
}
