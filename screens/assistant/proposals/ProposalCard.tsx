import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useAccess } from '../../../hooks/useAccess';
import type { Proposal } from '../../../shared/assistant/proposals';
import { dotted } from '../../../shared/documents/wording';
import { ProposalControls } from './ProposalControls';
import { getProposalHeading } from './proposalHeading';
import { ProposalPreview } from './ProposalPreview';
import { ProposalReview } from './ProposalReview';
import { useProposalState } from './useProposalState';

export function ProposalCard({ proposal }: { proposal: Proposal }) {
  const { action } = proposal;
  const state = useProposalState(proposal);
  const { status, summary, record, isStale, errorMessage } = state;
  const { team } = useAccess(record?.teamId);
  const { title, icon } = getProposalHeading(action);
  const name = summary?.name ?? ('name' in action ? action.name : undefined);
  const subtitle = dotted(
    summary?.subtitle,
    team && `Shared with ${team.name}`,
  );

  return (
    <View role="group" aria-label={title}>
      <Card>
        <View className="gap-1">
          <View className="flex-row items-center gap-2">
            <Icon
              of={icon}
              tone={status === 'dismissed' ? 'smoke' : 'bitters'}
              size={18}
            />
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            {summary?.buildSections && (
              <ProposalReview title={title} summary={summary} />
            )}
          </View>
          {!!name && (
            <Text variant="caption">
              <Text variant="label">{name}</Text>
              {!!subtitle && ` · ${subtitle}`}
            </Text>
          )}
        </View>
        {status !== 'dismissed' && summary && (
          <ProposalPreview summary={summary} />
        )}
        {status === 'pending' && isStale && (
          <Notice
            accent="amber"
            message={`${name} has changed since this was suggested. The card compares with how it is now.`}
          />
        )}
        {status === 'pending' && !!errorMessage && (
          <Notice accent="amber" message={errorMessage} />
        )}
        <ProposalControls proposal={proposal} state={state} />
      </Card>
    </View>
  );
}
