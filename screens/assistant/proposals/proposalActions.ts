import { z } from 'zod';
import { checkProposal } from '../../../shared/assistant/checkProposal';
import { findCreatedRecords } from '../../../shared/assistant/createdRecords';
import {
  PROPOSAL_STATUSES,
  type Proposal,
  type ProposalStatus,
} from '../../../shared/assistant/proposals';
import {
  isProposalStale,
  resolveProposalStatus,
} from '../../../shared/assistant/proposalStatus';
import { findRecord } from '../../../shared/records/dependencies';
import { type Edit, remove } from '../../../shared/records/edits';
import { recordSchema } from '../../../shared/records/schemas';
import { applyEdit } from '../../../shared/sync/applyEdit';
import { reverseEdit } from '../../../shared/sync/reverseEdit';
import type { LibraryState, LibraryStore } from '../../../stores/libraryStore';

/** Statuses set on this phone that the server's history does not have yet, by proposal id. */
export const STATUS_QUEUE_NOTE = 'proposalStatusQueue';
export const statusQueueSchema = z.record(
  z.string(),
  z.enum(PROPOSAL_STATUSES),
);
type StatusQueue = z.infer<typeof statusQueueSchema>;

/** The edit that Apply made to an existing record. It lets Undo work after a restart. */
export const getAppliedEditNoteName = (proposalId: string) =>
  `proposalEdit.${proposalId}`;
export const appliedEditSchema = z.object({
  before: recordSchema,
  after: recordSchema,
});

export const readStatusQueue = ({ notes }: LibraryState): StatusQueue =>
  statusQueueSchema.safeParse(notes[STATUS_QUEUE_NOTE]).data ?? {};

interface StatusChange {
  status: ProposalStatus;
  edits?: readonly Edit[];
  appliedEdit?: Edit;
}

/** Writes the edits and the status in one transaction. */
function commitStatus(
  state: LibraryState,
  proposalId: string,
  { status, edits = [], appliedEdit }: StatusChange,
) {
  state.commit(edits, {
    notes: {
      [STATUS_QUEUE_NOTE]: { ...readStatusQueue(state), [proposalId]: status },
      [getAppliedEditNoteName(proposalId)]: appliedEdit ?? null,
    },
  });
}

export const setProposalStatus = (
  store: LibraryStore,
  proposalId: string,
  status: ProposalStatus,
) => commitStatus(store.getState(), proposalId, { status });

/** Undefined for a created record. `reverseEdit` needs `after` in its stored form, with the removed rows. */
function buildAppliedEdit(target: Edit | undefined): Edit | undefined {
  if (!target?.before || target.before.deleted) {
    return undefined;
  }
  const { before } = target;
  return { before, after: applyEdit(before, target, before.stamp).record };
}

/** Does nothing unless the proposal is pending. Throws if it is invalid or stale. */
export function applyProposal(store: LibraryStore, proposal: Proposal) {
  const state = store.getState();
  const { library, settings, sync } = state;
  const check = checkProposal(proposal, {
    library,
    currency: settings.currency,
    teams: sync.teams,
  });
  const status = readStatusQueue(state)[proposal.id] ?? proposal.status;
  if (
    resolveProposalStatus({ ...proposal, status }, check, library) !== 'pending'
  ) {
    return;
  }
  if (check.problem !== undefined) {
    throw new Error(check.userMessage);
  }
  if (isProposalStale(proposal, check)) {
    throw new Error('This has just changed. Check it again before applying.');
  }
  commitStatus(state, proposal.id, {
    status: 'applied',
    edits: check.edits,
    appliedEdit: buildAppliedEdit(check.target),
  });
}

/** Deletes the created records, or reverts the changed fields that nobody has edited since. */
export function undoProposal(store: LibraryStore, proposal: Proposal) {
  const state = store.getState();
  const appliedEdit = appliedEditSchema.safeParse(
    state.notes[getAppliedEditNoteName(proposal.id)],
  ).data;
  const changedRecord =
    appliedEdit && findRecord(state.library, appliedEdit.after.id);
  const edits = changedRecord
    ? [reverseEdit(changedRecord, appliedEdit)]
    : findCreatedRecords(proposal, state.library).map(remove);
  commitStatus(state, proposal.id, { status: 'pending', edits });
}

/** A status that changed again after `reported` was read stays queued. */
export function dequeueStatuses(store: LibraryStore, reported: StatusQueue) {
  const state = store.getState();
  const remaining = Object.entries(readStatusQueue(state)).filter(
    ([id, status]) => reported[id] !== status,
  );
  const queue = remaining.length > 0 ? Object.fromEntries(remaining) : null;
  state.commit([], { notes: { [STATUS_QUEUE_NOTE]: queue } });
}
