import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Photo } from '../../services/device/types';
import { AI_COSTS } from '../../shared/api/credits';
import type { ScanResult } from '../../shared/api/scan';
import { RecipeReview } from '../review/RecipeReview';
import { confirmDiscard } from './confirmDiscard';
import { ScanPhoto } from './ScanPhoto';

interface Props {
  photo: Photo;
  result: ScanResult;
  onSaved(recipeId: string): void;
  onDiscard(): void;
}

export function ReviewDraftStep({ photo, result, onSaved, onDiscard }: Props) {
  async function discardDraft() {
    const message = `The draft isn’t in your library, and scanning again costs ${AI_COSTS.scan} credits.`;
    if (await confirmDiscard(message)) {
      onDiscard();
    }
  }

  return (
    <RecipeReview
      draft={result.draft}
      origin="scan"
      reminder="AI can misread. Review the amounts and Pantry matches against the photo before you save."
      actions={<ScanPhoto photo={photo} size="thumbnail" />}
      header={
        <>
          <ScanPhoto photo={photo} size="medium" />
          {result.recipeCount > 1 && (
            <Notice
              accent="amber"
              message={`The photo shows ${result.recipeCount} recipes, and this is one of them. Scan the others one at a time.`}
            />
          )}
        </>
      }
      onSaved={onSaved}
    >
      <Button label="Discard this scan" look="quiet" onPress={discardDraft} />
    </RecipeReview>
  );
}
