import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { MAX_FONT_SCALE } from '../../contexts/MaxFontScaleContext';
import { useFormat } from '../../hooks/useFormat';
import { AI_COSTS } from '../../shared/api/credits';
import { usePalette } from '../../theme/usePalette';
import type { ChatDraft } from './useChatDraft';

interface Props {
  draft: ChatDraft;
  disabled: boolean;
}

export function Composer({ draft, disabled }: Props) {
  const palette = usePalette();
  const format = useFormat();
  const placeholder = `Ask about your bar · ${format.count(AI_COSTS.chat, 'credit')}`;
  return (
    <View className="gap-1">
      <FieldError message={draft.validationError} />
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label="Message"
          aria-disabled={disabled}
          multiline
          editable={!disabled}
          // While it is pending, the text shows in the conversation.
          value={draft.isPending ? '' : draft.text}
          onChangeText={draft.setText}
          placeholder={draft.isPending ? undefined : placeholder}
          placeholderTextColor={palette.smoke}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={palette.bitters}
          className={`max-h-32 min-h-11 w-0 flex-1 rounded-[22px] border border-rim px-4 py-2.5 font-sans text-[16px] text-stout focus:border-stout web:outline-none ${disabled ? 'bg-well' : 'bg-card'}`}
        />
        {draft.isPending ? (
          <Button
            compact
            look="secondary"
            label="Cancel"
            onPress={draft.cancelRequest}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Send"
            look="primary"
            disabled={disabled || !draft.isValid}
            onPress={draft.sendMessage}
          />
        )}
      </View>
    </View>
  );
}
