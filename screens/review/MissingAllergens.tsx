import { Text } from '../../components/Text';
import { useLibrary } from '../../hooks/useLibrary';
import { type Ingredient, allergensIn } from '../../shared/bar/ingredients';
import type { SourceIngredient } from '../../shared/review/ingredientChoice';

interface Props {
  ingredient: SourceIngredient;
  record: Ingredient;
}

/** Names the allergens that `ingredient` declares and the matched `record` does not. */
export function MissingAllergens({ ingredient, record }: Props) {
  const library = useLibrary();
  const recorded =
    record.entity === 'product'
      ? record.allergens
      : allergensIn(record.lines, library);
  const missing = (ingredient.allergens ?? []).filter(
    allergen => !recorded.includes(allergen),
  );
  if (missing.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" tone="amber">
      {`The source lists ${missing.join(', ')}. Your ${record.name} doesn’t, so check its label.`}
    </Text>
  );
}
