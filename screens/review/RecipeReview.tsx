import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { RowFooterProps } from '../../components/ingredients/IngredientRows';
import { Notice } from '../../components/Notice';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import type { Origin } from '../../shared/records/enums';
import {
  type IngredientChoices,
  listDistinctIngredients,
} from '../../shared/review/ingredientChoice';
import {
  applyChoices,
  createRecipeFromDraft,
  getDefaultChoices,
} from '../../shared/review/matchDraft';
import type { RecipeDraft } from '../../shared/review/recipeDraft';
import { LiveFigures } from '../recipe-editor/LiveFigures';
import { RecipeFields } from '../recipe-editor/RecipeFields';
import { useRecipeForm } from '../recipe-editor/useRecipeForm';
import { toLineValues } from './draftLineValues';
import { DuplicateNameNotice } from './DuplicateNameNotice';
import { LineMatch } from './LineMatch';
import { usePantryMatcher } from './usePantryMatcher';

interface Props {
  /** Read once, on mount. */
  draft: RecipeDraft;
  origin: Origin;
  parentId?: string;
  /** Matches made on an earlier screen. Defaults to the matcher's confident ones. */
  initialChoices?: IngredientChoices;
  /** Rendered above the form, such as the scanned photo. */
  header?: ReactNode;
  /** Rendered before the Save button. */
  actions?: ReactNode;
  /** Rendered below the form. */
  children?: ReactNode;
  reminder?: string;
  onSaved(recipeId: string): void;
}

/** A full screen that edits `draft`, matches it to the Pantry and saves it as a new private recipe. */
export function RecipeReview({
  draft,
  origin,
  parentId,
  initialChoices,
  header,
  actions,
  children,
  reminder = 'Check the amounts and Pantry matches. The recipe joins your library when you save.',
  onSaved,
}: Props) {
  const format = useFormat();
  const matchIngredient = usePantryMatcher();
  const [{ recipe, matchedLines }] = useState(() => ({
    recipe: createRecipeFromDraft(draft, {
      origin,
      parentId: parentId ?? null,
    }),
    matchedLines: applyChoices(
      draft.lines,
      initialChoices ??
        getDefaultChoices(
          listDistinctIngredients(draft.lines),
          matchIngredient,
        ),
    ),
  }));
  const { form, submitForm } = useRecipeForm(recipe, {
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
        actions={
          <>
            {actions}
            <SaveButton
              submitForm={submitForm}
              onSaved={() => onSaved(recipe.id)}
            />
          </>
        }
        footer={<LiveFigures />}
      >
        {header}
        <Notice message={reminder} />
        <DuplicateNameNotice recipeId={recipe.id} />
        <RecipeFields renderRowFooter={renderLineMatch} />
        {children}
      </Screen>
    </FormProvider>
  );
}
