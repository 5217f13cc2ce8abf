import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import { Row } from '../../components/Row';
import { useCredits } from '../../hooks/useCredits';
import { useFormat } from '../../hooks/useFormat';

export function CreditsRow() {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { data: credits } = useCredits();
  return (
    <Row
      icon={Coins}
      title="AI credits"
      detail={
        credits
          ? `${format.count(credits.balance, 'credit')} left`
          : 'Your balance, and what it was spent on'
      }
      onPress={() => navigate('Credits')}
    />
  );
}
