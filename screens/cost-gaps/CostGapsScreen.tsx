import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useTeams } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { getCostPerServe } from '../../shared/bar/figures';
import { findCostGaps } from '../../shared/review/costGaps';
import { CostGapRow } from './CostGapRow';

export function CostGapsScreen({ navigation, route }: RouteProps<'CostGaps'>) {
  const { recipeIds, currency } = route.params;
  const format = useFormat();
  const library = useLibrary();
  const teams = useTeams();
  const costing = { library, currency };
  const recipes = recipeIds
    .flatMap(recipeId => library.recipe.get(recipeId) ?? [])
    .filter(recipe => !recipe.deleted);
  // Computed once, so that a fixed row stays in place and can be corrected.
  const [gaps] = useState(() => findCostGaps(recipes, costing, teams));
  const costedCount = recipes.filter(
    recipe => !getCostPerServe(recipe, costing).incomplete,
  ).length;
  const isComplete = costedCount === recipes.length;

  return (
    <Screen
      title="Complete costs"
      scrolls={false}
      footer={
        <View className="gap-2">
          <Notice
            accent={isComplete ? 'mint' : 'amber'}
            icon={isComplete ? CircleCheck : undefined}
            message={`${format.number(costedCount)} of ${format.count(recipes.length, 'drink')} fully costed`}
          />
          <Button label="Done" onPress={navigation.goBack} />
        </View>
      }
    >
      <VirtualList
        data={gaps}
        keyExtractor={gap => gap.key}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Text tone="smoke" className="px-4 pb-2">
            {gaps.length > 0
              ? 'Match or price each ingredient once, for all the specs named under it.'
              : 'Nothing here is yours to price. The incomplete drinks have no ingredients yet, or belong to a team that you can only view.'}
          </Text>
        }
        renderItem={({ item }) => <CostGapRow gap={item} costing={costing} />}
      />
    </Screen>
  );
}
