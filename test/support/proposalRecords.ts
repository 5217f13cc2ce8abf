import { checkProposal } from '../../shared/assistant/checkProposal';
import type {
  Proposal,
  ProposalAction,
} from '../../shared/assistant/proposals';
import { draftList } from '../../shared/records/drafts';
import type { Library } from '../../shared/records/types';
import { line, prep, product, recipe } from './barRecords';

/** The Negroni is 27% ABV, costs £2.40 and sells for £10.00 on the menu. */
export function createProposalRecords() {
  const gin = product('Gin', { category: 'spirit' });
  const campari = product('Campari', { abv: '25', price: '14' });
  const vermouth = product('Vermouth', { abv: '16', price: '14' });
  const negroni = recipe(
    [line(30, gin), line(30, campari), line(30, vermouth)],
    { name: 'Negroni', garnish: 'Orange peel' },
  );
  const cordial = prep('Lime cordial', [
    line(500, { freeText: 'Lime juice', abv: '0' }),
  ]);
  const gimlet = recipe([line(60, gin), line(20, cordial)], { name: 'Gimlet' });
  const menu = draftList({
    name: 'Autumn menu',
    kind: 'menu',
    currency: 'GBP',
    targetPourCostPct: '20',
    entries: [{ id: negroni.id, order: 0, price: '10' }],
  });
  return { gin, campari, vermouth, cordial, negroni, gimlet, menu };
}

/** A pending proposal as the server would store it for `library`. */
export function createProposal(
  action: ProposalAction,
  library: Library,
): Proposal {
  const input = { id: 'proposal-1', action };
  const check = checkProposal(input, { library, currency: 'GBP', teams: [] });
  if (check.problem !== undefined) {
    throw new Error(check.problem);
  }
  return {
    ...input,
    baseFingerprint: check.baseFingerprint,
    status: 'pending',
  };
}
