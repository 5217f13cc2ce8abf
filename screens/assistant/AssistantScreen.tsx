import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { AiNotice } from '../../components/ai/AiNotice';
import { BalancePill } from '../../components/ai/BalancePill';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import { askToConfirm } from '../../stores/overlayStore';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { useProposalStatusSync } from './proposals/useProposalStatusSync';
import { QuickActions } from './quick-actions/QuickActions';
import { useChatDraft } from './useChatDraft';
import { useChatHistory } from './useChatHistory';

const CLEAR_CONFIRMATION = {
  title: 'Clear this conversation?',
  message:
    'Its messages are deleted from all your phones. Anything that you applied stays in your library.',
  confirmLabel: 'Clear',
  danger: true,
};

export function AssistantScreen() {
  useProposalStatusSync();
  const history = useChatHistory();
  const draft = useChatDraft(history);
  const isInputDisabled =
    useAiAvailability() !== 'available' || draft.isPending;
  const showsHistoryError =
    history.isEnabled && history.query.isError && !draft.requestError;

  async function confirmAndClear() {
    if (await askToConfirm(CLEAR_CONFIRMATION)) {
      history.clearHistory();
    }
  }

  return (
    <Screen
      title="Assistant"
      scrolls={false}
      actions={
        <>
          <BalancePill />
          {history.messages.length > 0 && (
            <IconButton
              icon={Trash}
              label="Clear conversation"
              disabled={!history.isEnabled || draft.isPending}
              onPress={confirmAndClear}
            />
          )}
        </>
      }
      footer={
        <>
          <AiNotice
            action="chat"
            error={draft.requestError}
            onRetry={draft.isValid ? draft.sendMessage : undefined}
          />
          <QuickActions
            disabled={isInputDisabled}
            onMessage={draft.appendLine}
          />
          <Composer draft={draft} disabled={isInputDisabled} />
        </>
      }
    >
      {showsHistoryError && (
        <View className="px-4 pb-2">
          <Notice
            accent="amber"
            message="Couldn’t load the whole conversation."
            action={{ label: 'Reload', onPress: history.query.refetch }}
          />
        </View>
      )}
      <Conversation
        history={history}
        pendingText={draft.isPending ? draft.text.trim() : null}
      />
    </Screen>
  );
}
