import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useLibrary';
import { fold, foldedName } from '../../shared/records/names';

/** Goes inside the recipe form. `recipeId` is the id that the form saves under. */
export function DuplicateNameNotice({ recipeId }: { recipeId: string }) {
  const name = useWatch<{ name: string }, 'name'>({ name: 'name' });
  const nameKey = fold(name.trim());
  const isDuplicate = useRecords('recipe').some(
    recipe => recipe.id !== recipeId && foldedName(recipe) === nameKey,
  );
  return isDuplicate ? (
    <Notice
      accent="amber"
      message="You already have a recipe with this name. Saving adds another."
    />
  ) : null;
}
