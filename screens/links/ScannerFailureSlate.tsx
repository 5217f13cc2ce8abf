import CameraOff from 'lucide-react-native/icons/camera-off';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { useDevice } from '../../contexts/DeviceContext';
import type { ScannerFailure } from '../../services/device/types';
import { showFailure } from '../../stores/overlayStore';

const MESSAGES: Record<ScannerFailure, { title: string; message: string }> = {
  'permission-denied': {
    title: 'The camera is off',
    message: 'Allow camera access in settings, or paste the link below.',
  },
  'no-camera': {
    title: 'No camera found',
    message: 'This device has no rear camera. Paste the link below instead.',
  },
  'camera-error': {
    title: 'The camera didn’t start',
    message:
      'Another app may be using it. Go back and try again, or paste the link below.',
  },
};

export function ScannerFailureSlate({ failure }: { failure: ScannerFailure }) {
  const { systemSettings } = useDevice();
  return (
    <BlankSlate icon={CameraOff} {...MESSAGES[failure]}>
      {failure === 'permission-denied' && (
        <Button
          label="Open settings"
          look="secondary"
          onPress={() => systemSettings.open().catch(showFailure)}
        />
      )}
    </BlankSlate>
  );
}
