import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useState } from 'react';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useLibrary } from '../../hooks/useLibrary';
import { createNameFinder } from '../../shared/parsing/barAssistant/planPackImport';
import type {
  Omission,
  PackRecipe,
} from '../../shared/parsing/barAssistant/types';
import { RecipeReview } from '../review/RecipeReview';
import { OmissionsNotice } from './OmissionsNotice';

interface Props {
  recipe: PackRecipe;
  omissions: readonly Omission[];
  onOpenRecipe(recipeId: string): void;
}

const NO_DILUTION_REMINDER =
  'Check the amounts and Pantry matches, and pick a dilution: the file gives none.';

export function SingleRecipeImport({ recipe, omissions, onOpenRecipe }: Props) {
  const library = useLibrary();
  const [duplicate, setDuplicate] = useState(() =>
    createNameFinder(library.recipe)(recipe.name),
  );

  return duplicate ? (
    <Screen title="Import recipes">
      <BlankSlate
        icon={CopyCheck}
        title="Already in your library"
        message={`You have a recipe called ${duplicate.name}.`}
      >
        <Button label="Open it" onPress={() => onOpenRecipe(duplicate.id)} />
        <Button
          label="Import this one too"
          look="secondary"
          onPress={() => setDuplicate(undefined)}
        />
      </BlankSlate>
    </Screen>
  ) : (
    <RecipeReview
      draft={recipe}
      origin="import"
      header={<OmissionsNotice omissions={omissions} />}
      reminder={recipe.dilutionPct ? undefined : NO_DILUTION_REMINDER}
      onSaved={onOpenRecipe}
    />
  );
}
