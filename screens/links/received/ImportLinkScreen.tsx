import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useSharedContent } from '../../../hooks/useSharedContent';
import type { RouteProps } from '../../../navigation/types';
import type { SharedContent } from '../../../shared/api/shares';
import { showToast } from '../../../stores/overlayStore';
import { MatchList } from '../../review/MatchList';
import { useIngredientChoices } from '../../review/useIngredientChoices';
import { SharedContentFallback } from './SharedContentFallback';
import { useImportShare } from './useImportShare';

interface Props extends RouteProps<'ImportLink'> {
  content: SharedContent;
}

function ImportReview({ content, navigation, route }: Props) {
  const format = useFormat();
  const { copyId, importShare } = useImportShare(route.params, content);
  const ingredients = useMemo(
    () =>
      content.ingredients.map(({ id, name, abv, allergens }) => ({
        key: id,
        name,
        abv: abv ?? undefined,
        allergens,
      })),
    [content],
  );
  const { choices, setChoice } = useIngredientChoices(ingredients);

  function importContent() {
    if (!copyId || !importShare(choices)) {
      return;
    }
    showToast({ message: `Imported ${content.name}` });
    // Removes this screen and `SharedLink` below it.
    navigation.pop(2);
    if (content.targetType === 'recipe') {
      navigation.push('Recipe', { recipeId: copyId });
    } else {
      navigation.push('List', { listId: copyId });
    }
  }

  const header = (
    <View className="gap-2 px-4 pb-2">
      <Text variant="figure" role="heading">
        {content.name}
      </Text>
      <Text tone="smoke">
        Match each ingredient to your Pantry, so that your copy is costed at
        your own prices.
      </Text>
      {content.preps.length > 0 && (
        <Notice
          message={`${format.count(content.preps.length, 'house prep')} will be added to your Preps.`}
        />
      )}
    </View>
  );
  return (
    <Screen
      title="Import"
      scrolls={false}
      footer={<Button label="Add to your library" onPress={importContent} />}
    >
      <MatchList
        ingredients={ingredients}
        choices={choices}
        onChange={setChoice}
        header={header}
      />
    </Screen>
  );
}

export function ImportLinkScreen(props: RouteProps<'ImportLink'>) {
  const { server, token } = props.route.params;
  const query = useSharedContent(server, token);
  return query.data ? (
    <ImportReview {...props} content={query.data} />
  ) : (
    <Screen title="Import" scrolls={false}>
      <SharedContentFallback query={query} />
    </Screen>
  );
}
