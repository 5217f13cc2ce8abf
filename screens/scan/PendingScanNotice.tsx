import { useNavigation } from '@react-navigation/native';
import ScanText from 'lucide-react-native/icons/scan-text';
import { Notice } from '../../components/Notice';
import { useScanJob } from './useScanJob';

const NOTICES = {
  extracting: { message: 'A scan hasn’t finished.', label: 'Open scan' },
  review: { message: 'A scanned recipe isn’t saved yet.', label: 'Review' },
};

/** Leads back to a scan that was, or may have been, charged. */
export function PendingScanNotice() {
  const { navigate } = useNavigation();
  const status = useScanJob().job?.status;
  if (status !== 'extracting' && status !== 'review') {
    return null;
  }
  const { message, label } = NOTICES[status];
  return (
    <Notice
      icon={ScanText}
      message={message}
      action={{ label, onPress: () => navigate('Scan') }}
    />
  );
}
