import { Text } from '../../components/Text';
export function ListsTab() {
  return (
    <Text variant="title" role="heading">
      Lists
    </Text>
  );
}
