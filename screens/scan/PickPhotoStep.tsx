import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import { AiNotice } from '../../components/ai/AiNotice';
import { BalancePill } from '../../components/ai/BalancePill';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../contexts/DeviceContext';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import type { Photo, PhotoSource } from '../../services/device/types';
import { AI_COSTS } from '../../shared/api/credits';
import { IMAGE_UNREADABLE_MESSAGE, SCAN_LIMITS } from '../../shared/api/scan';
import { showFailure } from '../../stores/overlayStore';
import { ManualEntryButton } from './ManualEntryButton';

export function PickPhotoStep({ onPick }: { onPick(photo: Photo): void }) {
  const { photos, systemSettings } = useDevice();
  const availability = useAiAvailability();
  const picker = useMutation({
    mutationFn: (source: PhotoSource) =>
      photos.pickPhoto(source, SCAN_LIMITS.reducedSide),
    onSuccess(result) {
      if (result.status === 'picked') {
        onPick(result.photo);
      }
    },
    onError: showFailure,
  });
  const status = picker.data?.status;
  const isDisabled = availability !== 'available' || picker.isPending;

  return (
    <Screen title="Scan a recipe" actions={<BalancePill />}>
      <AiNotice action="scan" />
      {status === 'permission-denied' && (
        <Notice
          accent="cherry"
          message="Allow photo access in settings"
          action={{
            label: 'Open settings',
            onPress: () => systemSettings.open().catch(showFailure),
          }}
        />
      )}
      {status === 'no-camera' && (
        <Notice
          accent="cherry"
          message="This device has no camera. Choose a photo instead."
        />
      )}
      {status === 'unreadable' && (
        <Notice accent="cherry" message={IMAGE_UNREADABLE_MESSAGE} />
      )}
      <BlankSlate
        icon={ScanText}
        title="Turn a photo into a spec"
        message={`Use a book, a card or a screenshot, with one recipe filling the frame. Each scan costs ${AI_COSTS.scan} credits.`}
      >
        <Button
          label="Take a photo"
          icon={Camera}
          disabled={isDisabled}
          onPress={() => picker.mutate('camera')}
        />
        <Button
          label="Choose a photo"
          icon={Images}
          look="secondary"
          disabled={isDisabled}
          onPress={() => picker.mutate('library')}
        />
        <ManualEntryButton />
      </BlankSlate>
    </Screen>
  );
}
