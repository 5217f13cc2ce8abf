import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import type { Proposal } from '../../../shared/assistant/proposals';
import { useProposalHandlers } from './useProposalHandlers';
import type { ProposalState } from './useProposalState';

interface Props {
  proposal: Proposal;
  state: ProposalState;
}

export function ProposalControls({ proposal, state }: Props) {
  const { status, plan, record, canUndo } = state;
  const { handleApply, handleDismiss, handleRestore, handleUndo, isExporting } =
    useProposalHandlers(proposal, state);
  const openRecord = useOpenRecord();

  switch (status) {
    case 'pending':
      return (
        <View className="flex-row gap-3">
          <Button
            compact
            label="Dismiss"
            look="secondary"
            className="flex-1"
            disabled={isExporting}
            onPress={handleDismiss}
          />
          <Button
            compact
            label="Apply"
            className="flex-1"
            busy={isExporting}
            disabled={!plan}
            onPress={handleApply}
          />
        </View>
      );
    case 'dismissed':
      return (
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone="smoke" className="flex-1">
            Dismissed
          </Text>
          <Button
            compact
            label="Restore"
            look="secondary"
            onPress={handleRestore}
          />
        </View>
      );
    case 'applied':
      return (
        <View className="flex-row flex-wrap items-center gap-2">
          <Icon of={CircleCheck} tone="mint" size={18} />
          <Text variant="label" tone="mint" className="grow">
            Applied
          </Text>
          {canUndo && (
            <Button compact label="Undo" look="quiet" onPress={handleUndo} />
          )}
          {record && (
            <Button
              compact
              label="Open"
              look="secondary"
              spokenLabel={`Open ${record.name}`}
              onPress={() => openRecord(record)}
            />
          )}
          {plan?.exportSource && (
            <Button
              compact
              label="Export again"
              look="secondary"
              busy={isExporting}
              onPress={handleApply}
            />
          )}
        </View>
      );
  }
}
