import type { ProfileReply } from '../../../shared/api/account';
import type { User } from './entities/user.entity';

export const toProfile = (user: User): ProfileReply => ({
  id: user.id,
  email: user.email,
  emailConfirmed: user.emailConfirmed,
  displayName: user.displayName,
  aiCredits: user.aiCredits,
  unit: user.unit,
  currency: user.currency,
});
