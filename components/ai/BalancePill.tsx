import { useNavigation } from '@react-navigation/native';
import { useCredits } from '../../hooks/useCredits';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../Chip';

/** Renders nothing until the balance is known. */
export function BalancePill() {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { data: credits } = useCredits();
  return credits ? (
    <Chip
      label={format.count(credits.balance, 'credit')}
      onPress={() => navigate('Credits')}
    />
  ) : null;
}
