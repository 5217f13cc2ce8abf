import { CreateAccounts1767225600000 } from './1767225600000-CreateAccounts';
import { CreateRecords1767225700000 } from './1767225700000-CreateRecords';

export const migrations = [
  CreateAccounts1767225600000,
  CreateRecords1767225700000,
];
