import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from '../navigation/types';
import type { BarRecord } from '../shared/records/types';

/** Opens a record on a new screen, so that Back retraces a path through nested preps. */
export function useOpenRecord() {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  return ({ entity, id }: BarRecord) => {
    switch (entity) {
      case 'prep':
        return navigation.push('Prep', { prepId: id });
      case 'product':
        return navigation.push('Product', { productId: id });
      case 'recipe':
        return navigation.push('Recipe', { recipeId: id });
      case 'list':
        return navigation.push('List', { listId: id });
      case 'event':
        return navigation.push('Event', { eventId: id });
    }
  };
}
