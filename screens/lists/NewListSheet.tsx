import { useNavigation } from '@react-navigation/native';
import { ListFormSheet } from '../../components/ListFormSheet';
import type { useNewList } from '../../hooks/useNewList';

type Props = ReturnType<typeof useNewList>[0] & { recipeIds?: string[] };

/** Makes a list or a menu, then opens it. */
export function NewListSheet(form: Props) {
  const { navigate } = useNavigation();
  return (
    <ListFormSheet {...form} onSaved={listId => navigate('List', { listId })} />
  );
}
