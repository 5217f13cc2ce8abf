import type { Credentials } from '../../../../shared/api/account';
import { Follows } from '../../common/validation';
import { email, password } from '../../users/accountFields';

export class CredentialsDto implements Credentials {
  @Follows(email)
  email!: string;

  @Follows(password)
  password!: string;
}
