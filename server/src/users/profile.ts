import type { Profile } from '../../../shared/api/account';
import type { User } from './entities/user.entity';

export const profileOf = (user: User): Profile => ({
  id: user.id,
  email: user.email,
  emailConfirmed: user.emailConfirmed,
  displayName: user.displayName,
  unit: user.unit,
  currency: user.currency,
});
