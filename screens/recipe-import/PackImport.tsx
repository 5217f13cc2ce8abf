import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { askToDiscard } from '../../hooks/useLeaveGuard';
import { useLibrary } from '../../hooks/useLibrary';
import { useStepBack } from '../../hooks/useStepBack';
import {
  type PantryOptions,
  listUnusedIngredients,
  listUsedIngredients,
} from '../../shared/parsing/barAssistant/planPackImport';
import type {
  PackRecipe,
  RecipePack,
} from '../../shared/parsing/barAssistant/types';
import { MatchList } from '../review/MatchList';
import { useIngredientChoices } from '../review/useIngredientChoices';
import { AmountList } from './AmountList';
import { PantryOptionsHeader } from './PantryOptionsHeader';
import { RecipeChecklist } from './RecipeChecklist';
import { type AmountField, useAmountAnswers } from './useAmountAnswers';
import { useImportPack } from './useImportPack';
import { useRecipeSelection } from './useRecipeSelection';

interface Props {
  pack: RecipePack;
  onImported(): void;
  onClose(): void;
}

/** A pack with prices is a bar's own stock, and only products can keep those prices. */
function getDefaultOptions({ ingredients }: RecipePack): PantryOptions {
  const hasPrices = ingredients.some(({ pricing }) => pricing);
  return { addsUnmatched: hasPrices, addsUnused: hasPrices };
}

export function PackImport({ pack, onImported, onClose }: Props) {
  const library = useLibrary();
  const [step, setStep] = useState<'select' | 'match' | 'amounts'>('select');
  const selection = useRecipeSelection(pack.recipes);
  // Copied from `selection` on leaving the first step, so that a tick doesn't rerun the matcher.
  const [recipes, setRecipes] = useState<readonly PackRecipe[]>([]);
  const ingredients = useMemo(() => listUsedIngredients(recipes), [recipes]);
  const { choices, setChoice } = useIngredientChoices(ingredients);
  const [options, setOptions] = useState(() => getDefaultOptions(pack));
  const unusedCount = useMemo(
    () => listUnusedIngredients(pack, library).length,
    [pack, library],
  );
  const { form, fields, readAnswers } = useAmountAnswers(pack.recipes, recipes);
  const amountListRef = useRef<FlashListRef<AmountField>>(null);
  const { progress, importPack, cancelImport } = useImportPack();

  useStepBack(async () => {
    if (progress !== undefined) {
      cancelImport();
    } else if (step !== 'select') {
      setStep(step === 'amounts' ? 'match' : 'select');
    } else if (recipes.length === 0 || (await askToDiscard())) {
      onClose();
    }
  });

  function confirmSelection() {
    setRecipes(selection.recipes);
    setStep('match');
  }

  async function submitImport() {
    const { answers, invalidIndexes } = readAnswers();
    const [firstInvalidIndex] = invalidIndexes;
    if (firstInvalidIndex !== undefined) {
      amountListRef.current?.scrollToIndex({ index: firstInvalidIndex });
      await form.trigger();
      return;
    }
    if (await importPack({ pack, recipes, choices, ...options }, answers)) {
      onImported();
    }
  }

  if (progress !== undefined) {
    return (
      <Screen title="Import recipes">
        <TaskProgress
          label="Adding to your library"
          progress={progress}
          onCancel={cancelImport}
        />
      </Screen>
    );
  }

  if (step === 'select') {
    const isEmpty = selection.recipes.length + unusedCount === 0;
    return (
      <Screen
        title="Choose recipes"
        scrolls={false}
        footer={
          <Button label="Next" disabled={isEmpty} onPress={confirmSelection} />
        }
      >
        <RecipeChecklist pack={pack} selection={selection} />
      </Screen>
    );
  }

  if (step === 'match') {
    const hasQuestions = fields.length > 0;
    const unmatched = ingredients.filter(({ key }) => !choices.get(key));
    return (
      <Screen
        title="Match ingredients"
        scrolls={false}
        footer={
          <Button
            label={hasQuestions ? 'Next' : 'Import'}
            disabled={recipes.length === 0 && !options.addsUnused}
            onPress={hasQuestions ? () => setStep('amounts') : submitImport}
          />
        }
      >
        <MatchList
          ingredients={ingredients}
          choices={choices}
          onChange={setChoice}
          header={
            <PantryOptionsHeader
              unmatchedCount={unmatched.length}
              unusedCount={unusedCount}
              options={options}
              onChange={setOptions}
            />
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Fill in amounts"
      scrolls={false}
      footer={<Button label="Import" onPress={submitImport} />}
    >
      <FormProvider {...form}>
        <AmountList ref={amountListRef} fields={fields} />
      </FormProvider>
    </Screen>
  );
}
