import { StackActions, useNavigation } from '@react-navigation/native';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Globe from 'lucide-react-native/icons/globe';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { AddToListSheet } from '../../components/AddToListSheet';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useRecord } from '../../hooks/useLibrary';
import type { Recipe } from '../../shared/records/types';
import { showFailure } from '../../stores/overlayStore';

export function RecipeLinks({ recipe }: { recipe: Recipe }) {
  const { navigate, dispatch } = useNavigation();
  const parent = useRecord('recipe', recipe.parentId ?? undefined);
  const { browser } = useDevice();
  const [listing, setListing] = useState(false);
  const { sourceUrl } = recipe;
  return (
    <>
      <RowCard>
        <Row
          title="Compare variations"
          icon={GitCompare}
          onPress={() => navigate('Variations', { recipeId: recipe.id })}
        />
        <Row
          title="Add to list"
          icon={ListPlus}
          onPress={() => setListing(true)}
        />
        {parent && recipe.origin === 'variation' && (
          <Row
            title={`Variation of ${parent.name}`}
            icon={GitBranch}
            onPress={() =>
              dispatch(StackActions.push('Recipe', { recipeId: parent.id }))
            }
          />
        )}
        {sourceUrl !== null && (
          <Row
            role="link"
            title="Source"
            icon={Globe}
            detail={
              <Text variant="caption" numberOfLines={1}>
                {sourceUrl}
              </Text>
            }
            onPress={() => browser.open(sourceUrl).catch(showFailure)}
          />
        )}
      </RowCard>
      <AddToListSheet
        recipe={recipe}
        visible={listing}
        onClose={() => setListing(false)}
      />
    </>
  );
}
