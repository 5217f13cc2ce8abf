import { ScrollView, View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Hairline } from '../../components/Card';
import { FollowedCopyNotice } from '../../components/links/FollowedCopyNotice';
import { RecipeRow } from '../../components/RecipeRow';
import { RecordTitle } from '../../components/RecordTitle';
import { TeamBadge } from '../../components/TeamBadge';
import { Text } from '../../components/Text';
import { useAccess } from '../../hooks/useAccess';
import { useListSummary } from '../../hooks/useListSummary';
import type { ListedDrink } from '../../shared/bar/menus';
import type { DrinkList } from '../../shared/records/types';
import { AddDrinksRow } from './AddDrinksRow';
import { DrinkRows } from './DrinkRows';
import { KIND_ICONS } from './kindIcons';
import { ListedRow } from './ListedRow';
import { MenuDrinks } from './MenuDrinks';
import { ReadOnlyDrinks } from './ReadOnlyDrinks';

interface Props {
  list: DrinkList;
  drinks: ListedDrink[];
  onAdd(): void;
  onEditTarget(): void;
}

const WHY_ADD = {
  list: 'Add drinks, then step through their specs in the service view.',
  menu: 'Add drinks to see what each one costs, and what to charge for it.',
};

export function ListContents({ list, drinks, onAdd, onEditTarget }: Props) {
  const summary = useListSummary(list);
  const { canEdit } = useAccess(list.teamId);
  const heading = (
    <View className="gap-2">
      <View>
        <RecordTitle name={list.name} />
        <Text tone="smoke">{summary}</Text>
        <TeamBadge teamId={list.teamId} />
      </View>
      <FollowedCopyNotice record={list} />
    </View>
  );

  if (drinks.length === 0) {
    return (
      <ScrollView contentContainerClassName="gap-6 px-4">
        {heading}
        <BlankSlate
          icon={KIND_ICONS[list.kind]}
          title="No drinks yet"
          message={
            canEdit
              ? WHY_ADD[list.kind]
              : 'Drinks will show here once an editor adds them.'
          }
        />
      </ScrollView>
    );
  }
  if (!canEdit) {
    return <ReadOnlyDrinks list={list} drinks={drinks} heading={heading} />;
  }
  return list.kind === 'menu' ? (
    <MenuDrinks
      menu={list}
      heading={heading}
      onAdd={onAdd}
      onEditTarget={onEditTarget}
    />
  ) : (
    <DrinkRows
      data={drinks}
      ListHeaderComponent={<View className="pb-2">{heading}</View>}
      ListFooterComponent={<AddDrinksRow onAdd={onAdd} />}
      ItemSeparatorComponent={Hairline}
      renderItem={({ item: { recipe } }) => (
        <ListedRow listId={list.id} recipe={recipe}>
          <RecipeRow recipe={recipe} hideTeam={recipe.teamId === list.teamId} />
        </ListedRow>
      )}
    />
  );
}
