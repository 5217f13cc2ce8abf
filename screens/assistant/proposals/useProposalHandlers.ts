import { useLibraryStore } from '../../../contexts/LibraryContext';
import { attempt } from '../../../hooks/useCommit';
import type {
  Proposal,
  ProposalStatus,
} from '../../../shared/assistant/proposals';
import { askToConfirm, showToast } from '../../../stores/overlayStore';
import {
  applyProposal,
  setProposalStatus,
  undoProposal,
} from './proposalActions';
import { useProposalExport } from './useProposalExport';
import type { ProposalState } from './useProposalState';

export function useProposalHandlers(
  proposal: Proposal,
  { plan, isStale, record, createdRecords }: ProposalState,
) {
  const store = useLibraryStore();
  const { exportDocument, isExporting } = useProposalExport();

  const setStatus = (status: ProposalStatus) =>
    attempt(() => setProposalStatus(store, proposal.id, status));
  const undoEdits = () => attempt(() => undoProposal(store, proposal));

  const confirmOverwrite = () =>
    askToConfirm({
      title: `${record?.name} has changed`,
      message:
        'It was edited after the assistant suggested this. Applying replaces the crossed-out values, even if they are newer.',
      confirmLabel: 'Apply anyway',
    });

  async function handleExport() {
    if (plan?.exportSource && (await exportDocument(plan.exportSource))) {
      setStatus('applied');
    }
  }

  async function handleApply() {
    if (!plan?.target || (isStale && !(await confirmOverwrite()))) {
      return;
    }
    // Rebased on the version that the card showed, so a later sync still makes it stale.
    const rebasedProposal = {
      ...proposal,
      baseFingerprint: plan.baseFingerprint,
    };
    if (attempt(() => applyProposal(store, rebasedProposal))) {
      showToast({
        message: `Saved ${plan.target.after.name}`,
        action: { label: 'Undo', onPress: undoEdits },
      });
    }
  }

  async function handleUndo() {
    const names = createdRecords.map(({ name }) => name).join(', ');
    const isShared = createdRecords.some(({ teamId }) => teamId !== null);
    const isConfirmed =
      createdRecords.length === 0 ||
      (await askToConfirm({
        title: 'Undo this suggestion?',
        message: isShared
          ? `This removes ${names}. What you have shared will be gone for everyone in the team.`
          : `This removes ${names}. You can apply it again.`,
        confirmLabel: isShared ? 'Remove for everyone' : 'Remove',
        danger: true,
      }));
    if (isConfirmed && undoEdits()) {
      showToast({ message: 'Undone' });
    }
  }

  return {
    handleApply: proposal.action.kind === 'export' ? handleExport : handleApply,
    handleUndo,
    handleDismiss: () => setStatus('dismissed'),
    handleRestore: () => setStatus('pending'),
    isExporting,
  };
}
