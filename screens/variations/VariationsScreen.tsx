import ServerOff from 'lucide-react-native/icons/server-off';
import { View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useLibrary, useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { describeRecipe } from '../../shared/ingredients/describeRecipe';
import { usePantryIndexPreload } from '../review/usePantryIndexPreload';
import { SpecResults } from './SpecResults';
import { SpecSearch } from './SpecSearch';

export function VariationsScreen({
  navigation,
  route,
}: RouteProps<'Variations'>) {
  const recipeId = route.params?.recipeId;
  const recipe = useRecord('recipe', recipeId);
  const library = useLibrary();
  const { server } = useAccount();
  usePantryIndexPreload();
  const title = recipeId ? 'Variations' : 'Published specs';

  if (recipeId && !recipe) {
    return <GoneScreen what="recipe" />;
  }
  if (!server) {
    return (
      <Screen title={title}>
        <BlankSlate
          icon={ServerOff}
          title="No server is set up"
          message="Published specs come from a Pourbook server, and this app has no address for one. Enter yours when you sign in."
        >
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </BlankSlate>
      </Screen>
    );
  }
  return (
    <Screen title={title} scrolls={false}>
      <View className="gap-2 px-4 pb-2">
        <OfflineBanner message="Published specs need internet." />
        {recipe && (
          <Text variant="caption" numberOfLines={2}>
            {`Published specs closest to your ${recipe.name}`}
          </Text>
        )}
      </View>
      {recipe ? (
        <SpecResults
          query={describeRecipe(recipe, library)}
          recipeId={recipe.id}
          emptyMessage="Nothing published shares this drink’s name or ingredients. To search them all, tap Add in your library."
        />
      ) : (
        <SpecSearch />
      )}
    </Screen>
  );
}
