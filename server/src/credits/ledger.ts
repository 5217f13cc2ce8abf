import type { EntityManager } from 'typeorm';
import type { CreditReason } from '../../../shared/api/credits';
import type { User } from '../users/entities/user.entity';

/** Changes a balance by `amount` and records why. Returns the new balance. Call inside a transaction. */
export async function addCreditEntry(
  db: EntityManager,
  userId: string,
  amount: number,
  reason: CreditReason,
) {
  await db.query(
    'INSERT INTO credit_entries (user_id, amount, reason) VALUES ($1, $2, $3)',
    [userId, amount, reason],
  );
  const [[{ balance }]] = await db.query<[[{ balance: number }]]>(
    'UPDATE users SET ai_credits = ai_credits + $2 WHERE id = $1 RETURNING ai_credits AS balance',
    [userId, amount],
  );
  return balance;
}

/** `user` is the locked row as it was before its address was marked as confirmed. Returns the balance. */
export async function grantWelcomeCredits(
  db: EntityManager,
  user: User,
  amount: number,
) {
  return !user.emailConfirmed && amount > 0
    ? addCreditEntry(db, user.id, amount, 'welcome')
    : user.aiCredits;
}
