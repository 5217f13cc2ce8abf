import { withCommandDatabase } from '../database/withCommandDatabase';
import { User } from '../users/entities/user.entity';
import { addCreditEntry } from './ledger';

const USAGE =
  'Usage: npm run grant-credits --workspace server -- <email> <amount from 1 to 999999>';

/** Returns the message to print. */
export async function runGrantCommand(
  args: string[],
  env: Record<string, string | undefined>,
): Promise<string> {
  const [email = '', amount = ''] = args;
  if (args.length !== 2 || !/^[1-9]\d{0,5}$/.test(amount)) {
    throw new Error(USAGE);
  }
  return withCommandDatabase(env, [User], dataSource =>
    dataSource.transaction(async db => {
      const user = await db.findOneBy(User, { email: email.toLowerCase() });
      if (!user) {
        throw new Error(`No account has the email address ${email}`);
      }
      const balance = await addCreditEntry(
        db,
        user.id,
        Number(amount),
        'grant',
      );
      return `The balance of ${user.email} is now ${balance}`;
    }),
  );
}
