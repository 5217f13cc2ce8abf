import { Follows } from '../../common/validation';
import { password } from '../../users/accountFields';

export class DeletionDto {
  @Follows(password)
  password!: string;
}
