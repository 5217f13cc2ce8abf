import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { IconButton } from '../../components/IconButton';
import { FollowedCopyNotice } from '../../components/links/FollowedCopyNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Allergens } from '../../components/spec/Allergens';
import { MoreButton } from '../../components/spec/MoreButton';
import { SpecRows } from '../../components/spec/SpecRows';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useCosting } from '../../hooks/useCosting';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { recipeFigures } from '../../shared/bar/figures';
import { yieldNote } from '../../shared/documents/wording';
import type { Recipe } from '../../shared/records/types';
import { ExportButton } from './ExportButton';
import { RecipeLinks } from './RecipeLinks';
import { RecipeSummary } from './RecipeSummary';
import { ScaleButton } from './scale/ScaleButton';

function RecipeDetail({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const deleteRecord = useDelete();
  const format = useFormat();
  const { canEdit } = useAccess(recipe.teamId);
  const figures = recipeFigures(recipe, useCosting(recipe.teamId));
  const method = recipe.method.trim();
  const edit = () =>
    navigation.navigate('RecipeEditor', { recipeId: recipe.id });

  return (
    <Screen
      actions={
        <>
          <ExportButton recipe={recipe} />
          {canEdit && <IconButton icon={Pencil} label="Edit" onPress={edit} />}
          <MoreButton
            spec={recipe}
            onDelete={() => deleteRecord(recipe, navigation.goBack)}
          />
        </>
      }
      footer={
        <View className="flex-row gap-2.5">
          <Button
            label="Service view"
            icon={Maximize}
            look={canEdit ? 'secondary' : 'primary'}
            className="flex-1"
            onPress={() =>
              navigation.navigate('Service', { recipeId: recipe.id })
            }
          />
          <ScaleButton recipe={recipe} lines={figures.lines} />
        </View>
      }
    >
      <RecipeSummary recipe={recipe} figures={figures} />
      <FollowedCopyNotice record={recipe} />
      <Section title="Spec" note={yieldNote(recipe, figures, format)}>
        {figures.lines.length > 0 ? (
          <SpecRows
            lines={figures.lines}
            teamId={recipe.teamId}
            onEdit={edit}
          />
        ) : (
          <Notice
            message="This recipe has no ingredients yet."
            action={canEdit ? { label: 'Add them', onPress: edit } : undefined}
          />
        )}
      </Section>
      <Allergens allergens={figures.allergens} />
      {!!method && (
        <Section title="Method">
          <Text selectable>{method}</Text>
        </Section>
      )}
      {recipe.tags.length > 0 && (
        <View
          role="group"
          aria-label="Tags"
          className="flex-row flex-wrap gap-1.5"
        >
          {recipe.tags.map(tag => (
            <Badge key={tag} label={tag} accent="bitters" />
          ))}
        </View>
      )}
      <RecipeLinks recipe={recipe} />
    </Screen>
  );
}

export function RecipeScreen({ route }: RouteProps<'Recipe'>) {
  const recipe = useRecord('recipe', route.params.recipeId);
  return recipe ? (
    <RecipeDetail key={recipe.id} recipe={recipe} />
  ) : (
    <GoneScreen what="recipe" />
  );
}
