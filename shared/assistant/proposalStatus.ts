import { findRecord } from '../records/dependencies';
import type { Library } from '../records/types';
import type { ProposalCheck, ValidProposal } from './checkProposal';
import { getResultId } from './createdRecords';
import type { Proposal, ProposalStatus } from './proposals';

/** `library` overrides `proposal.status`, since another phone's edits can sync before its status report. */
export function resolveProposalStatus(
  { id, status }: Proposal,
  check: ProposalCheck,
  library: Library,
): ProposalStatus {
  const createdRecord = findRecord(library, getResultId(id));
  if (createdRecord?.deleted) {
    return status === 'applied' ? 'pending' : status;
  }
  if (createdRecord) {
    return 'applied';
  }
  const matchesLibrary =
    check.problem === undefined && !!check.target && check.edits.length === 0;
  return status === 'pending' && matchesLibrary ? 'applied' : status;
}

/** Whether the record that `proposal` overwrites has changed since the proposal was made. */
export const isProposalStale = (proposal: Proposal, check: ValidProposal) =>
  proposal.baseFingerprint !== check.baseFingerprint;
