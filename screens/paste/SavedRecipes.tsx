import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLibrary } from '../../hooks/useLibrary';
import { useNewList } from '../../hooks/useNewList';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { NewListSheet } from '../lists/NewListSheet';

/** `recipeIds` is newest first. */
export function SavedRecipes({ recipeIds }: { recipeIds: string[] }) {
  const library = useLibrary();
  const openRecord = useOpenRecord();
  const [listForm, startList] = useNewList();
  const recipes = recipeIds
    .flatMap(recipeId => library.recipe.get(recipeId) ?? [])
    .filter(recipe => !recipe.deleted);
  if (recipes.length === 0) {
    return null;
  }
  return (
    <Section title="Added to your library">
      {recipes.length > 1 && (
        <Button
          label="Make a menu of these"
          look="secondary"
          onPress={() => startList('menu')}
        />
      )}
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
      <NewListSheet
        {...listForm}
        recipeIds={recipes.map(recipe => recipe.id).reverse()}
      />
    </Section>
  );
}
