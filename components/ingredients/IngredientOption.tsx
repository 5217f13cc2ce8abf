import { useEditedTeamId } from '../../contexts/EditedTeamContext';
import { useAccess } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import type { Ingredient } from '../../shared/bar/ingredients';
import { dotted } from '../../shared/documents/wording';
import { Badge } from '../Badge';
import { productStrength } from '../products/labels';
import { Row } from '../Row';
import { TeamBadge } from '../TeamBadge';
import { Text } from '../Text';

interface Props {
  ingredient: Ingredient;
  /** True for a prep that contains the prep being edited. */
  createsCycle: boolean;
  onPress(): void;
}

export function IngredientOption({ ingredient, createsCycle, onPress }: Props) {
  const format = useFormat();
  const { canSeeCosts } = useAccess(ingredient.teamId);
  const isUnshared = useEditedTeamId() !== null && ingredient.teamId === null;
  const isProduct = ingredient.entity === 'product';
  const caption = dotted(
    isProduct && productStrength(ingredient, format),
    isProduct && canSeeCosts && (format.productPrice(ingredient) ?? 'No price'),
    createsCycle && 'A prep can’t contain itself',
    isUnshared && 'Not shared',
  );
  return (
    <Row
      title={ingredient.name}
      truncateTitle
      detail={
        <>
          {!!caption && <Text variant="caption">{caption}</Text>}
          <TeamBadge teamId={ingredient.teamId} />
        </>
      }
      trailing={!isProduct && <Badge label="Prep" accent="tonic" />}
      disabled={createsCycle}
      onPress={onPress}
    />
  );
}
