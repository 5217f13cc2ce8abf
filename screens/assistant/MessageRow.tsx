import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ReviewReminder } from '../../components/ai/ReviewReminder';
import { Text } from '../../components/Text';
import type { ChatMessage } from '../../shared/api/chat';
import { usePalette } from '../../theme/usePalette';
import { ProposalCard } from './proposals/ProposalCard';

function UserBubble({ text }: { text: string }) {
  return (
    <View className="items-end px-4 py-2">
      <View className="max-w-[85%] rounded-card rounded-br-md bg-bitters px-4 py-2.5">
        <Text tone="on-bitters" selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}

export const MessageRow = memo(({ message }: { message: ChatMessage }) => {
  const { role, text, proposedActions } = message;
  if (role === 'user') {
    return <UserBubble text={text} />;
  }
  return (
    <View className="gap-2.5 px-4 py-2">
      <Text selectable>{text}</Text>
      {proposedActions.map(proposal => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
      {proposedActions.length > 0 ? (
        <Text variant="caption">
          Nothing is saved until you apply it. Check it first.
        </Text>
      ) : (
        <ReviewReminder />
      )}
    </View>
  );
});

interface PendingProps {
  text: string;
  onLayout(): void;
}

export function PendingExchange({ text, onLayout }: PendingProps) {
  const { bitters } = usePalette();
  return (
    <View onLayout={onLayout}>
      <UserBubble text={text} />
      <View
        aria-live="polite"
        className="flex-row items-center gap-2.5 px-4 py-2"
      >
        <ActivityIndicator aria-hidden color={bitters} />
        <Text tone="smoke">Working on it…</Text>
      </View>
    </View>
  );
}
