import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Martini from 'lucide-react-native/icons/martini';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useMemo, useState } from 'react';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { RecipeRow } from '../../components/RecipeRow';
import { SwipeRow } from '../../components/SwipeRow';
import { useAccess } from '../../hooks/useAccess';
import { useDelete } from '../../hooks/useDelete';
import { useLibrary, useRecords } from '../../hooks/useLibrary';
import {
  indexRecipes,
  type RecipeFilter,
  searchRecipes,
} from '../../shared/bar/search';
import type { Recipe } from '../../shared/records/types';
import { LibraryPage } from './LibraryPage';
import { RecipeFilters } from './RecipeFilters';

const RecipeResult = memo(({ recipe }: { recipe: Recipe }) => {
  const { navigate } = useNavigation();
  const deleteRecord = useDelete();
  const { canEdit } = useAccess(recipe.teamId);
  return (
    <SwipeRow
      id={recipe.id}
      name={recipe.name}
      readOnly={!canEdit}
      onPress={() => navigate('Recipe', { recipeId: recipe.id })}
      onDelete={() => deleteRecord(recipe)}
    >
      <RecipeRow recipe={recipe} />
    </SwipeRow>
  );
});

const renderRecipe = ({ item }: { item: Recipe }) => (
  <RecipeResult recipe={item} />
);

export function RecipesTab() {
  const { navigate } = useNavigation();
  const library = useLibrary();
  const recipes = useRecords('recipe');
  const [filter, setFilter] = useState<RecipeFilter>({});
  const results = useMemo(
    () => searchRecipes(library, filter),
    [library, filter],
  );

  return (
    <LibraryPage
      title="Recipes"
      searchLabel="Search drinks or ingredients"
      filter={filter}
      onFilter={setFilter}
      onSearchFocus={() => setTimeout(() => indexRecipes(library), 0)}
      chips={
        <RecipeFilters
          tag={filter.tag}
          alcoholFree={filter.alcoholFree}
          onChange={setFilter}
        />
      }
      results={results}
      renderItem={renderRecipe}
      welcome={
        recipes.length === 0 && (
          <BlankSlate
            icon={Martini}
            title="Add your first recipe"
            message="Write a spec once. Pourbook works out its strength, its cost and a batch of any size."
          >
            <Button
              label="New recipe"
              icon={Plus}
              onPress={() => navigate('RecipeEditor')}
            />
            <Button
              label="Scan a recipe"
              look="secondary"
              icon={Camera}
              onPress={() => navigate('Scan')}
            />
            <Button
              label="Paste a recipe"
              look="secondary"
              icon={ClipboardPaste}
              onPress={() => navigate('PasteRecipe')}
            />
            <Button
              label="Ask assistant"
              look="secondary"
              icon={Sparkles}
              onPress={() => navigate('Assistant')}
            />
          </BlankSlate>
        )
      }
    />
  );
}
