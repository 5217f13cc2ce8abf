import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccess, useTeams } from '../hooks/useAccess';
import { useCommit } from '../hooks/useCommit';
import { useRecords } from '../hooks/useLibrary';
import { useListSummary } from '../hooks/useListSummary';
import { useNewList } from '../hooks/useNewList';
import { addDrinks, removeDrink } from '../shared/bar/listEdits';
import { dotted } from '../shared/documents/wording';
import { LIST_KINDS } from '../shared/records/enums';
import type { DrinkList, Recipe } from '../shared/records/types';
import { getAccess } from '../shared/teams/access';
import { showToast } from '../stores/overlayStore';
import { Button } from './Button';
import { RowCard } from './Card';
import { CheckRow } from './CheckRow';
import { ListFormSheet } from './ListFormSheet';
import { Sheet } from './Sheet';
import { TeamShareSheet } from './teams/TeamShareSheet';
import { Text } from './Text';

interface Props {
  recipe: Recipe;
  visible: boolean;
  onClose(): void;
}

function ListChoice({ list, recipe }: { list: DrinkList; recipe: Recipe }) {
  const commit = useCommit();
  const summary = useListSummary(list);
  const { team } = useAccess(list.teamId);
  const [isSharing, setIsSharing] = useState(false);

  function toggleRecipe(checked: boolean) {
    if (!checked) {
      commit([removeDrink(list, recipe.id)]);
    } else if (team && recipe.teamId !== team.id) {
      setIsSharing(true);
    } else {
      commit([addDrinks(list, [recipe.id])]);
    }
  }

  function addSharedRecipe(sharedIds?: string[]) {
    setIsSharing(false);
    const isAdded = sharedIds && commit([addDrinks(list, sharedIds)]);
    if (isAdded && !sharedIds.includes(recipe.id)) {
      showToast({ message: `Added a copy to ${list.name}` });
    }
  }

  return (
    <>
      <CheckRow
        title={list.name}
        detail={dotted(summary, team?.name)}
        checked={list.entries.some(entry => entry.id === recipe.id)}
        onChange={toggleRecipe}
      />
      {team && isSharing && (
        <TeamShareSheet
          team={team}
          recordIds={[recipe.id]}
          reason={`To add ${recipe.name} to ${list.name}, share it too.`}
          onDone={addSharedRecipe}
        />
      )}
    </>
  );
}

export function AddToListSheet({ recipe, visible, onClose }: Props) {
  const teams = useTeams();
  const lists = useRecords('list').filter(
    list => getAccess(list.teamId, teams).canEdit,
  );
  const [form, startList] = useNewList();
  return (
    <Sheet
      visible={visible}
      title="Add to list"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {lists.length > 0 ? (
        <RowCard>
          {lists.map(list => (
            <ListChoice key={list.id} list={list} recipe={recipe} />
          ))}
        </RowCard>
      ) : (
        <Text>
          A list keeps drinks together for service. A menu also prices them.
          Start one with {recipe.name}.
        </Text>
      )}
      <View className="flex-row gap-2.5">
        {LIST_KINDS.map(kind => (
          <Button
            key={kind}
            label={`New ${kind}`}
            icon={Plus}
            look="secondary"
            compact
            className="flex-1"
            onPress={() => startList(kind)}
          />
        ))}
      </View>
      <ListFormSheet {...form} recipeIds={[recipe.id]} />
    </Sheet>
  );
}
