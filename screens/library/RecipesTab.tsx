import { Text } from '../../components/Text';
export function RecipesTab() {
  return (
    <Text variant="title" role="heading">
      Recipes
    </Text>
  );
}
