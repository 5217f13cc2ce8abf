import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GoneScreen } from '../../components/GoneScreen';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useCosting } from '../../hooks/useCosting';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import type { PublishedSpec } from '../../shared/api/variations';
import type { Recipe } from '../../shared/records/types';
import { compareRecipes } from '../../shared/review/compareRecipes';
import { listDistinctIngredients } from '../../shared/review/ingredientChoice';
import { applyChoices } from '../../shared/review/matchDraft';
import { toRecipeDraft } from '../../shared/review/publishedDraft';
import { MatchListItem } from '../review/MatchList';
import { useIngredientChoices } from '../review/useIngredientChoices';
import { DiffTable } from './DiffTable';
import { FigureComparison } from './FigureComparison';
import { SourceLink } from './SourceLink';

function Comparison({ recipe, spec }: { recipe: Recipe; spec: PublishedSpec }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { canSeeCosts } = useAccess(recipe.teamId);
  const draft = useMemo(() => toRecipeDraft(spec), [spec]);
  const ingredients = useMemo(
    () => listDistinctIngredients(draft.lines),
    [draft],
  );
  const { choices, setChoice } = useIngredientChoices(ingredients, recipe);
  const comparison = compareRecipes(
    recipe,
    applyChoices(draft.lines, choices),
    useCosting(recipe.teamId),
  );

  const openReview = () =>
    navigate('ReviewRecipe', {
      draft: { ...draft, dilutionPct: recipe.dilutionPct },
      origin: 'variation',
      parentId: recipe.id,
      choiceEntries: [...choices],
    });

  return (
    <Screen
      title="Compare"
      footer={<Button label="Save as new recipe" onPress={openReview} />}
    >
      <DiffTable
        originalName={recipe.name}
        variationName={spec.title}
        rows={comparison.rows}
      />
      <FigureComparison comparison={comparison} showCost={canSeeCosts} />
      <View>
        <Text variant="caption">
          {`One serve of each, both at your ${format.percent(recipe.dilutionPct)} dilution. Ingredients that aren’t matched count at a typical strength.`}
        </Text>
        <SourceLink spec={spec} />
      </View>
      <Section title="Pantry matches" note="The figures above use these.">
        <Card className="py-2">
          {ingredients.map(ingredient => (
            <MatchListItem
              key={ingredient.key}
              ingredient={ingredient}
              choices={choices}
              onChange={setChoice}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

export function CompareScreen({ route }: RouteProps<'CompareVariation'>) {
  const recipe = useRecord('recipe', route.params.recipeId);
  return recipe ? (
    <Comparison recipe={recipe} spec={route.params.spec} />
  ) : (
    <GoneScreen what="recipe" />
  );
}
