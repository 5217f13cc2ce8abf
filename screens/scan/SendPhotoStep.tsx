import ScanText from 'lucide-react-native/icons/scan-text';
import { AiNotice } from '../../components/ai/AiNotice';
import { BalancePill } from '../../components/ai/BalancePill';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import type { Photo } from '../../services/device/types';
import { AI_COSTS } from '../../shared/api/credits';
import { confirmDiscard } from './confirmDiscard';
import { ScanPhoto } from './ScanPhoto';
import { useScanRequest } from './useScanRequest';

interface Props {
  photo: Photo;
  /** Whether an earlier request for this photo may have been charged. */
  wasSent: boolean;
  onDiscard(): void;
}

export function SendPhotoStep({ photo, wasSent, onDiscard }: Props) {
  const availability = useAiAvailability();
  const { sendPhoto, cancelRequest, isPending, error } = useScanRequest(photo);
  const sendLabel = wasSent
    ? 'Finish the scan'
    : `Scan for ${AI_COSTS.scan} credits`;

  async function discardPhoto() {
    if (
      !wasSent ||
      (await confirmDiscard(
        'If it has already used credits, finishing it gets you the draft.',
      ))
    ) {
      onDiscard();
    }
  }

  return (
    <Screen
      title="Scan a recipe"
      actions={<BalancePill />}
      footer={
        <>
          <Button
            label={isPending ? 'Reading the recipe…' : sendLabel}
            icon={ScanText}
            busy={isPending}
            disabled={availability !== 'available'}
            onPress={sendPhoto}
          />
          <Button
            label={isPending ? 'Cancel' : 'Use another photo'}
            look="secondary"
            onPress={isPending ? cancelRequest : discardPhoto}
          />
        </>
      }
    >
      <AiNotice action="scan" error={error} />
      {wasSent && !isPending && !error && (
        <Notice
          message={`This scan was interrupted. Finish it within a day, and it costs ${AI_COSTS.scan} credits in all.`}
        />
      )}
      <ScanPhoto photo={photo} size="large" />
      <Text variant="caption" aria-live="polite" className="text-center">
        {isPending
          ? 'This can take a minute. Keep this screen open.'
          : 'Check that the amounts are sharp. The photo goes to your server’s AI service, and Pourbook’s server doesn’t keep it.'}
      </Text>
    </Screen>
  );
}
