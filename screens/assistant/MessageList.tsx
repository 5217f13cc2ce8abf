import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Button } from '../../components/Button';
import { VirtualList } from '../../components/VirtualList';
import type { ChatMessage } from '../../shared/api/chat';
import { MessageRow, PendingExchange } from './MessageRow';

interface Props {
  /** Oldest first. */
  messages: ChatMessage[];
  pendingText: string | null;
  isLoadingEarlier: boolean;
  /** Omitted when there is no earlier page to load. */
  onLoadEarlier?(): void;
}

const START_AT_BOTTOM = { startRenderingFromBottom: true };

const renderMessage = ({ item }: { item: ChatMessage }) => (
  <MessageRow message={item} />
);

export const MessageList = memo(
  ({ messages, pendingText, isLoadingEarlier, onLoadEarlier }: Props) => {
    const listRef = useRef<FlashListRef<ChatMessage>>(null);
    const viewportHeight = useRef(0);
    const newestId = messages.at(-1)?.id;
    const previousNewestId = useRef(newestId);
    const lastQuestionIndex = Math.max(0, messages.length - 2);

    // A reply can be taller than the screen, so it is shown from its question down.
    useEffect(() => {
      if (newestId !== previousNewestId.current) {
        previousNewestId.current = newestId;
        listRef.current?.scrollToIndex({ index: lastQuestionIndex });
      }
    }, [newestId, lastQuestionIndex]);

    /** Keeps the lowest visible line in view when the keyboard or the input takes more height. */
    function handleViewportLayout({ nativeEvent }: LayoutChangeEvent) {
      const list = listRef.current;
      const heightDecrease = viewportHeight.current - nativeEvent.layout.height;
      viewportHeight.current = nativeEvent.layout.height;
      if (list && heightDecrease > 0) {
        list.scrollToOffset({
          offset: list.getAbsoluteLastScrollOffset() + heightDecrease,
          animated: false,
        });
      }
    }

    return (
      <View className="flex-1" onLayout={handleViewportLayout}>
        <VirtualList
          ref={listRef}
          data={messages}
          keyExtractor={message => message.id}
          getItemType={message => message.role}
          renderItem={renderMessage}
          maintainVisibleContentPosition={START_AT_BOTTOM}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            onLoadEarlier && (
              <Button
                compact
                look="quiet"
                label="Show earlier messages"
                busy={isLoadingEarlier}
                onPress={onLoadEarlier}
              />
            )
          }
          ListFooterComponent={
            pendingText === null ? null : (
              <PendingExchange
                text={pendingText}
                onLayout={() => listRef.current?.scrollToEnd()}
              />
            )
          }
        />
      </View>
    );
  },
);
