import { useMemo } from 'react';
import { useTeams } from '../../../hooks/useAccess';
import { useCosting } from '../../../hooks/useCosting';
import { useFormat } from '../../../hooks/useFormat';
import { useNote } from '../../../hooks/useNote';
import { checkProposal } from '../../../shared/assistant/checkProposal';
import {
  findCreatedRecords,
  listMenuRecipeIds,
} from '../../../shared/assistant/createdRecords';
import type { Proposal } from '../../../shared/assistant/proposals';
import {
  isProposalStale,
  resolveProposalStatus,
} from '../../../shared/assistant/proposalStatus';
import { withRecords } from '../../../shared/records/library';
import {
  STATUS_QUEUE_NOTE,
  appliedEditSchema,
  getAppliedEditNoteName,
  statusQueueSchema,
} from './proposalActions';
import { summarizeProposal } from './summaries/summarizeProposal';

/** `proposal` evaluated against the library as it is now. */
export function useProposalState(proposal: Proposal) {
  const costing = useCosting();
  const teams = useTeams();
  const format = useFormat();
  const [queue] = useNote(STATUS_QUEUE_NOTE, statusQueueSchema);
  const [appliedEdit] = useNote(
    getAppliedEditNoteName(proposal.id),
    appliedEditSchema,
  );
  // An edit made on this phone stays undoable even if another phone reports a dismissal.
  const recordedStatus = appliedEdit
    ? 'applied'
    : (queue?.[proposal.id] ?? proposal.status);

  return useMemo(() => {
    const { library, currency } = costing;
    const check = checkProposal(proposal, { library, currency, teams });
    const plan = check.problem === undefined ? check : undefined;
    const createdRecords = findCreatedRecords(proposal, library);
    const previewLibrary = withRecords(
      library,
      plan?.edits.map(edit => edit.after) ?? [],
    );
    return {
      status: resolveProposalStatus(
        { ...proposal, status: recordedStatus },
        check,
        library,
      ),
      plan,
      errorMessage: check.problem === undefined ? undefined : check.userMessage,
      isStale: !!plan && isProposalStale(proposal, plan),
      createdRecords,
      /** The saved record that the proposal created or changes. */
      record: createdRecords[0] ?? plan?.target?.before,
      canUndo: createdRecords.length > 0 || !!appliedEdit,
      summary:
        plan &&
        summarizeProposal(
          proposal.action.kind,
          { ...plan, target: appliedEdit ?? plan.target },
          {
            library: previewLibrary,
            currency,
            teams,
            format,
            newRecipeIds: listMenuRecipeIds(proposal),
          },
        ),
    };
  }, [appliedEdit, costing, format, proposal, recordedStatus, teams]);
}

export type ProposalState = ReturnType<typeof useProposalState>;
