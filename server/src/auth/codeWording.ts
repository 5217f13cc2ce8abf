import type { CodeWording } from '../mail/mail.service';
import type { CodePurpose } from './entities/mailed-code.entity';

/** Nothing that a user typed goes in, since anyone can register with a stranger's address. */
export const CODE_WORDING: Record<CodePurpose, CodeWording> = {
  confirm: {
    subject: 'Confirm your address for Pourbook',
    heading: 'Confirm your address',
    instruction:
      'Enter this code in Pourbook to confirm that this address is yours.',
    reassurance:
      'If you didn’t create a Pourbook account, you can ignore this message.',
  },
  reset: {
    subject: 'Reset your Pourbook password',
    heading: 'Reset your password',
    instruction:
      'Enter this code in Pourbook to choose a new password. Your other devices will be signed out.',
    reassurance:
      'If you didn’t ask for this, you can ignore it. Your password hasn’t changed.',
  },
};
