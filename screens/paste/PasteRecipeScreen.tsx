import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { RouteProps } from '../../navigation/types';
import {
  MAX_RECIPE_TEXT_LENGTH,
  parseRecipeText,
} from '../../shared/parsing/recipeText/parseRecipeText';
import { showToast } from '../../stores/overlayStore';
import { usePantryIndexPreload } from '../review/usePantryIndexPreload';
import {
  resetQueue,
  setPastedText,
  setQueuedRecipes,
  usePasteQueue,
} from './pasteQueue';
import { SavedRecipes } from './SavedRecipes';

const PLACEHOLDER = 'Daiquiri\n60 ml white rum\n¾ oz lime juice…';
const EMPTY_CLIPBOARD_MESSAGE =
  'There’s no text to paste. Copy a recipe first, and allow pasting if your phone asks.';

export function PasteRecipeScreen({ navigation }: RouteProps<'PasteRecipe'>) {
  const { clipboard } = useDevice();
  const { text, recipes, recipeIndex, savedRecipeIds } = usePasteQueue();
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';
  useLeaveGuard(hasText);
  usePantryIndexPreload();
  useEffect(() => resetQueue, []);

  function changeText(newText: string) {
    setError(undefined);
    setPastedText(newText);
  }

  function clearText() {
    changeText('');
    showToast({
      message: 'Text cleared',
      action: { label: 'Undo', onPress: () => changeText(text) },
    });
  }

  function reviewText(recipeText: string) {
    const parsed = parseRecipeText(recipeText);
    if (parsed.ok) {
      setQueuedRecipes(parsed.value);
      navigation.navigate('ReviewPaste');
    } else {
      setError(parsed.message);
    }
  }

  async function pasteFromClipboard() {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') {
      setError(EMPTY_CLIPBOARD_MESSAGE);
      return;
    }
    // Laying out megabytes of text in a TextInput blocks the UI thread.
    if (clipboardText.length <= MAX_RECIPE_TEXT_LENGTH) {
      changeText(clipboardText);
    }
    reviewText(clipboardText);
  }

  const reviewLabel =
    recipeIndex > 0
      ? `Continue with ${recipeIndex + 1} of ${recipes.length}`
      : 'Review';

  return (
    <Screen
      title="Paste a recipe"
      footer={
        <>
          {!!error && <Notice accent="cherry" message={error} />}
          {hasText ? (
            <View className="flex-row gap-2.5">
              <Button label="Clear" look="secondary" onPress={clearText} />
              <Button
                label={reviewLabel}
                className="flex-1"
                onPress={() => reviewText(text)}
              />
            </View>
          ) : (
            <Button
              label={savedRecipeIds.length > 0 ? 'Paste another' : 'Paste'}
              icon={ClipboardPaste}
              onPress={pasteFromClipboard}
            />
          )}
        </>
      }
    >
      <Text tone="oak">
        Copy a recipe from a site, your notes or a chat. You check it before
        it’s saved. It’s free, and works offline.
      </Text>
      <Field
        multiline
        scrollEnabled={false}
        label="Recipe text"
        placeholder={PLACEHOLDER}
        hint="One recipe or several, up to 20,000 characters."
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
      />
      <SavedRecipes recipeIds={savedRecipeIds} />
      {!hasText && (
        <Button
          label="Import from Bar Assistant"
          look="quiet"
          onPress={() => navigation.navigate('ImportRecipes')}
        />
      )}
    </Screen>
  );
}
