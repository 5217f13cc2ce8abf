import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';

export function BackupRow() {
  const { navigate } = useNavigation();
  return (
    <RowCard>
      <Row
        icon={Archive}
        title="Back up and restore"
        detail="Your whole library as one file"
        onPress={() => navigate('Backup')}
      />
    </RowCard>
  );
}
