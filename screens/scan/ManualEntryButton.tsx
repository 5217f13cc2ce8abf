import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';

export function ManualEntryButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Enter it manually"
      look="quiet"
      onPress={() => navigation.dispatch(StackActions.replace('RecipeEditor'))}
    />
  );
}
