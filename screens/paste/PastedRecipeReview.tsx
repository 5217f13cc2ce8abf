import { useState } from 'react';
import type { PastedRecipe } from '../../shared/parsing/recipeText/assembleRecipe';
import {
  createPastedDraft,
  listPartLines,
} from '../../shared/parsing/recipeText/createPastedDraft';
import type { StoredQuantity } from '../../shared/parsing/quantities';
import { RecipeReview } from '../review/RecipeReview';
import { PartSizeStep } from './PartSizeStep';
import { QueueProgress } from './QueueProgress';

interface Props {
  recipe: PastedRecipe;
  /** Set when the text holds several recipes. */
  progressLabel?: string;
  onSaved(recipeId: string): void;
  onSkip?(): void;
}

export function PastedRecipeReview({
  recipe,
  progressLabel,
  onSaved,
  onSkip,
}: Props) {
  const [partSize, setPartSize] = useState<StoredQuantity>();
  const header = !!progressLabel && (
    <QueueProgress label={progressLabel} onSkip={onSkip} />
  );

  if (!partSize && listPartLines(recipe).length > 0) {
    return (
      <PartSizeStep recipe={recipe} header={header} onSubmit={setPartSize} />
    );
  }
  return (
    <RecipeReview
      draft={createPastedDraft(recipe, partSize)}
      origin="import"
      header={header}
      onSaved={onSaved}
    />
  );
}
