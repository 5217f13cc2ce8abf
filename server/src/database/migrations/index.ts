import { CreateAccounts1767225600000 } from './1767225600000-CreateAccounts';

export const migrations = [CreateAccounts1767225600000];
