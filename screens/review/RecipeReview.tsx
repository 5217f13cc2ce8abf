import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { RowFooterProps } from '../../components/ingredients/IngredientRows';
import { Notice } from '../../components/Notice';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useLibrary';
import type { Origin } from '../../shared/records/enums';
import {
  createRecipeFromDraft,
  matchDraftLines,
} from '../../shared/review/matchDraft';
import type { RecipeDraft } from '../../shared/review/recipeDraft';
import { LiveFigures } from '../recipe-editor/LiveFigures';
import { RecipeFields } from '../recipe-editor/RecipeFields';
import { useRecipeForm } from '../recipe-editor/useRecipeForm';
import { toLineValues } from './draftLineValues';
import { LineMatch } from './LineMatch';
import { usePantryMatcher } from './usePantryMatcher';

interface Props {
  /** Read once, on mount. */
  draft: RecipeDraft;
  origin: Origin;
  /** The recipe that `draft` is a variation of. Its ingredients are the preferred matches. */
  parentId?: string;
  /** Rendered above the form, such as the scanned photo. */
  header?: ReactNode;
  reminder?: string;
  onSaved(recipeId: string): void;
}

/** A full screen that edits `draft`, matches it to the Pantry and saves it as a new private recipe. */
export function RecipeReview({
  draft,
  origin,
  parentId,
  header,
  reminder = 'Check the amounts and Pantry matches. It joins your Library when you save.',
  onSaved,
}: Props) {
  const format = useFormat();
  const matchIngredient = usePantryMatcher(useRecord('recipe', parentId));
  const [{ recipe, matchedLines }] = useState(() => ({
    recipe: createRecipeFromDraft(draft, {
      origin,
      parentId: parentId ?? null,
    }),
    matchedLines: matchDraftLines(draft.lines, matchIngredient),
  }));
  const { form, save } = useRecipeForm(recipe, {
    lines: matchedLines.map(matched => toLineValues(matched, format)),
  });

  function renderLineMatch(props: RowFooterProps) {
    const matched = matchedLines.find(({ line }) => line.id === props.line.id);
    return matched && <LineMatch {...props} source={matched.source} />;
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Review recipe"
        actions={<SaveButton save={save} onSaved={() => onSaved(recipe.id)} />}
        footer={<LiveFigures />}
      >
        {header}
        <Notice message={reminder} />
        <RecipeFields renderRowFooter={renderLineMatch} />
      </Screen>
    </FormProvider>
  );
}
