import Plus from 'lucide-react-native/icons/plus';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { useRecords } from '../../hooks/useLibrary';
import { useNewList } from '../../hooks/useNewList';
import type { DrinkList } from '../../shared/records/types';
import { LibraryPage } from '../library/LibraryPage';
import { useNameSearch } from '../library/useNameSearch';
import { KIND_ICONS } from './kindIcons';
import { ListRow } from './ListRow';
import { NewListSheet } from './NewListSheet';

const renderList = ({ item }: { item: DrinkList }) => <ListRow list={item} />;

export function ListsTab() {
  const lists = useRecords('list');
  const search = useNameSearch(lists);
  const [form, startList] = useNewList();
  return (
    <>
      <LibraryPage
        {...search}
        title="Lists"
        searchLabel="Search lists and menus"
        renderItem={renderList}
        welcome={
          lists.length === 0 && (
            <BlankSlate
              icon={KIND_ICONS.menu}
              title="Start your first menu"
              message="A menu prices drinks against a target pour cost. A list keeps them together for service."
            >
              <Button
                label="New menu"
                icon={Plus}
                onPress={() => startList('menu')}
              />
              <Button
                label="New list"
                icon={Plus}
                look="secondary"
                onPress={() => startList('list')}
              />
            </BlankSlate>
          )
        }
      />
      <NewListSheet {...form} />
    </>
  );
}
