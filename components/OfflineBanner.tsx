import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useOnline } from '../hooks/useOnline';
import { Notice } from './Notice';

/** Shows only while the phone is offline. */
export function OfflineBanner({ message }: { message: string }) {
  return useOnline() ? null : <Notice icon={CloudOff} message={message} />;
}
