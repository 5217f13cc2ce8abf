import { days, hours, minutes } from '@nestjs/throttler';

export interface Allowance {
  name: string;
  limit: number;
  /** Milliseconds from the first attempt until the count starts again. */
  ttl: number;
}

/**
 * The tight limits count an account and a network together. So a stranger uses
 * up only their own tries, and colleagues on one Wi-Fi don't share theirs.
 */
export const ALLOWANCES = {
  network: { name: 'default', limit: 600, ttl: minutes(5) },
  passwords: { name: 'passwords', limit: 10, ttl: minutes(15) },
  resetCodes: { name: 'reset codes', limit: 20, ttl: minutes(15) },
  confirmationMails: { name: 'confirmation mails', limit: 5, ttl: hours(1) },
  resetMailsFromNetwork: { name: 'reset mails from', limit: 5, ttl: days(1) },
  /** Each code brings five more guesses, so this one counts every network. */
  resetMails: { name: 'reset mails', limit: 15, ttl: days(1) },
  /** Failed requests cost no credits, so credits alone don't bound the model's use. */
  modelRequests: { name: 'model requests', limit: 120, ttl: hours(1) },
} satisfies Record<string, Allowance>;
