import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { Row } from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import type { Product } from '../../shared/records/types';
import { useSavedSuggestions } from './useResearch';

export function ResearchButton({ product }: { product: Product }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { suggestions } = useSavedSuggestions(product);
  return (
    <Row
      icon={Globe}
      title="Research"
      detail={
        suggestions.length > 0
          ? `${format.count(suggestions.length, 'suggestion')} to review`
          : 'Find missing details on the web'
      }
      onPress={() => navigate('Research', { productId: product.id })}
    />
  );
}
