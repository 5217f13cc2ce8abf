import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useCommit } from '../hooks/useCommit';
import { useRecords } from '../hooks/useLibrary';
import { useListSummary } from '../hooks/useListSummary';
import { useNewList } from '../hooks/useNewList';
import { addDrinks, removeDrink } from '../shared/bar/listEdits';
import { LIST_KINDS } from '../shared/records/enums';
import type { DrinkList, Recipe } from '../shared/records/types';
import { Button } from './Button';
import { RowCard } from './Card';
import { CheckRow } from './CheckRow';
import { ListFormSheet } from './ListFormSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  recipe: Recipe;
  visible: boolean;
  onClose(): void;
}

function ListChoice({ list, recipeId }: { list: DrinkList; recipeId: string }) {
  const commit = useCommit();
  return (
    <CheckRow
      title={list.name}
      detail={useListSummary(list)}
      checked={list.entries.some(entry => entry.id === recipeId)}
      onChange={checked =>
        commit([
          checked ? addDrinks(list, [recipeId]) : removeDrink(list, recipeId),
        ])
      }
    />
  );
}

export function AddToListSheet({ recipe, visible, onClose }: Props) {
  const lists = useRecords('list');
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
            <ListChoice key={list.id} list={list} recipeId={recipe.id} />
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
