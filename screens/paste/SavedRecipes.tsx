import CircleCheck from 'lucide-react-native/icons/circle-check';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenRecord } from '../../hooks/useOpenRecord';

export function SavedRecipes({ recipeIds }: { recipeIds: string[] }) {
  const library = useLibrary();
  const openRecord = useOpenRecord();
  const recipes = recipeIds
    .flatMap(recipeId => library.recipe.get(recipeId) ?? [])
    .filter(recipe => !recipe.deleted);
  if (recipes.length === 0) {
    return null;
  }
  return (
    <Section title="Added to your library">
      <RowCard>
        {recipes.map(recipe => (
          <Row
            key={recipe.id}
            title={recipe.name}
            leading={<Icon of={CircleCheck} tone="mint" />}
            onPress={() => openRecord(recipe)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
