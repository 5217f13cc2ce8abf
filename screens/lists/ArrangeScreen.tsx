import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GlassTile } from '../../components/GlassTile';
import { GoneScreen } from '../../components/GoneScreen';
import { IconButton } from '../../components/IconButton';
import { ReorderList } from '../../components/ReorderList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useCommit } from '../../hooks/useCommit';
import { useLibrary, useRecord } from '../../hooks/useLibrary';
import type { RouteProps } from '../../navigation/types';
import { moveDrink } from '../../shared/bar/listEdits';
import { listedDrinks } from '../../shared/bar/menus';
import type { Recipe } from '../../shared/records/types';
import { useRemoveDrink } from './useRemoveDrink';

const PAGE = 30;
/** Enough to fill a phone's screen. The rest of a page is drawn in the background. */
const FIRST_FRAME_ROW_COUNT = 12;

/** Rows that can be dragged are all drawn at once, so a long list comes in pages. They overlap by one, for a drink to cross. */
function usePage(recipes: Recipe[]) {
  const [wanted, setWanted] = useState(0);
  const last = Math.max(Math.ceil((recipes.length - 1) / PAGE) - 1, 0);
  const page = Math.min(wanted, last);
  const start = page * PAGE;
  const shown = recipes.slice(start, start + PAGE + 1);
  const pager = last > 0 && (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label="Earlier drinks"
        disabled={page === 0}
        onPress={() => setWanted(page - 1)}
      />
      <Text variant="label" tabular>
        {start + 1}–{start + shown.length} of {recipes.length}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Later drinks"
        disabled={page === last}
        onPress={() => setWanted(page + 1)}
      />
    </View>
  );
  return { shown, pager };
}

const ArrangeRow = memo(
  ({ listId, recipe }: { listId: string; recipe: Recipe }) => {
    const removeDrink = useRemoveDrink(listId);
    return (
      <Row
        title={recipe.name}
        truncateTitle
        leading={<GlassTile recipe={recipe} size={40} />}
        trailing={
          <IconButton
            icon={CircleMinus}
            label={`Remove ${recipe.name}`}
            look="bare"
            tone="cherry"
            className="-mr-2"
            onPress={() => removeDrink(recipe)}
          />
        }
      />
    );
  },
);

export function ArrangeScreen({
  route,
  navigation,
}: RouteProps<'ArrangeList'>) {
  const { listId } = route.params;
  const commit = useCommit();
  const library = useLibrary();
  const list = useRecord('list', listId);
  const { canEdit } = useAccess(list?.teamId);
  const recipes = list
    ? listedDrinks(list, library).map(drink => drink.recipe)
    : [];
  const { shown, pager } = usePage(recipes);
  const maxRowCount = useDeferredValue(Infinity, FIRST_FRAME_ROW_COUNT);
  if (!list) {
    return <GoneScreen what="list" />;
  }
  if (!canEdit) {
    return (
      <Screen title={list.name}>
        <BlankSlate
          icon={Lock}
          title="View only"
          message={`You are now a viewer, so you can’t rearrange this ${list.kind}. Go back to read it.`}
        />
      </Screen>
    );
  }

  const move = (recipe?: Recipe, place?: Recipe) =>
    recipe && place && commit([moveDrink(list, recipe.id, place.id)]);
  const ends = [
    { label: 'Move to top', icon: ArrowUpToLine, place: recipes[0] },
    {
      label: 'Move to bottom',
      icon: ArrowDownToLine,
      place: recipes[recipes.length - 1],
    },
  ];

  return (
    <Screen
      title={list.name}
      footer={
        <>
          {pager}
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <Text variant="caption">
        {shown.length > 0
          ? 'Drag a drink by its grip, or tap the grip for more ways to move it.'
          : `No drinks are left on this ${list.kind}.`}
      </Text>
      {shown.length > 0 && (
        <Card className="py-1">
          <ReorderList
            items={shown.slice(0, maxRowCount)}
            nameOf={recipe => recipe.name}
            onMove={(from, to) => move(shown[from], shown[to])}
            actionsFor={recipe =>
              ends.map(
                ({ place, ...item }) =>
                  place !== recipe && {
                    ...item,
                    onPress: () => move(recipe, place),
                  },
              )
            }
            renderItem={recipe => (
              <ArrangeRow listId={listId} recipe={recipe} />
            )}
          />
        </Card>
      )}
    </Screen>
  );
}
