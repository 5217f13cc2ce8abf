import { CreateAccounts1767225600000 } from './1767225600000-CreateAccounts';
import { CreateRecords1767225700000 } from './1767225700000-CreateRecords';
import { CreateTeams1767225800000 } from './1767225800000-CreateTeams';
import { CreateShareLinks1767225900000 } from './1767225900000-CreateShareLinks';
import { CreatePublishedSpecs1767226000000 } from './1767226000000-CreatePublishedSpecs';
import { CreateCredits1767226100000 } from './1767226100000-CreateCredits';
import { CreateChatMessages1767226200000 } from './1767226200000-CreateChatMessages';
import { AddPriceHistory1767226300000 } from './1767226300000-AddPriceHistory';
import { AddSupplierName1767226400000 } from './1767226400000-AddSupplierName';

export const migrations = [
  CreateAccounts1767225600000,
  CreateRecords1767225700000,
  CreateTeams1767225800000,
  CreateShareLinks1767225900000,
  CreatePublishedSpecs1767226000000,
  CreateCredits1767226100000,
  CreateChatMessages1767226200000,
  AddPriceHistory1767226300000,
  AddSupplierName1767226400000,
];
