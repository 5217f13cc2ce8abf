import { Text } from '../../components/Text';
export function PrepsTab() {
  return (
    <Text variant="title" role="heading">
      Preps
    </Text>
  );
}
