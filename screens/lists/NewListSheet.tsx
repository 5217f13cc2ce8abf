import { useNavigation } from '@react-navigation/native';
import { ListFormSheet } from '../../components/ListFormSheet';
import type { useNewList } from '../../hooks/useNewList';

/** Makes a list or a menu, then opens it. */
export function NewListSheet(form: ReturnType<typeof useNewList>[0]) {
  const { navigate } = useNavigation();
  return (
    <ListFormSheet {...form} onSaved={listId => navigate('List', { listId })} />
  );
}
