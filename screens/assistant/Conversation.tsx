import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator, ScrollView } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { usePalette } from '../../theme/usePalette';
import { MessageList } from './MessageList';
import type { ChatHistory } from './useChatHistory';

interface Props {
  history: ChatHistory;
  pendingText: string | null;
}

export function Conversation({ history, pendingText }: Props) {
  const { bitters } = usePalette();
  const { messages, query, isEnabled } = history;

  if (messages.length > 0 || pendingText !== null) {
    return (
      <MessageList
        messages={messages}
        pendingText={pendingText}
        isLoadingEarlier={query.isFetchingNextPage}
        onLoadEarlier={
          isEnabled && query.hasNextPage ? query.fetchNextPage : undefined
        }
      />
    );
  }
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label="Loading the conversation"
        color={bitters}
        className="py-12"
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <BlankSlate
        icon={Sparkles}
        title="What are you working on?"
        message="Ask about your recipes, Pantry and menus, or start from a quick action below. Nothing changes until you apply it."
      />
    </ScrollView>
  );
}
