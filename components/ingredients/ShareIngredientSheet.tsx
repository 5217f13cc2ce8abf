import { useLibrary } from '../../hooks/useLibrary';
import type { Ingredient } from '../../shared/bar/ingredients';
import type { Team } from '../../shared/api/teams';
import { TeamShareSheet } from '../teams/TeamShareSheet';
import { toFreeTextSource, toReferenceSource } from './ingredientSources';
import type { Source } from './lineValues';

interface Props {
  team: Team;
  /** A product or prep from outside `team`. */
  ingredient: Ingredient;
  onDone(source?: Source): void;
}

/** Resolves `ingredient` to a source that a team's record may hold. Mount it to open it. */
export function ShareIngredientSheet({ team, ingredient, onDone }: Props) {
  const freeTextSource = toFreeTextSource(ingredient, useLibrary());
  return (
    <TeamShareSheet
      team={team}
      recordIds={[ingredient.id]}
      reason={`To use ${ingredient.name} in a team spec, share it too.`}
      fallback={
        freeTextSource && {
          label: 'Use as free text, with no cost',
          onPress: () => onDone(freeTextSource),
        }
      }
      onDone={([id] = []) =>
        onDone(id ? toReferenceSource({ ...ingredient, id }) : undefined)
      }
    />
  );
}
