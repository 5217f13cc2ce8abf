import { BalancePill } from '../../components/ai/BalancePill';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Photo } from '../../services/device/types';
import { ManualEntryButton } from './ManualEntryButton';
import { ScanPhoto } from './ScanPhoto';

interface Props {
  photo: Photo;
  message: string;
  onDiscard(): void;
}

export function RefusedPhotoStep({ photo, message, onDiscard }: Props) {
  return (
    <Screen
      title="Scan a recipe"
      actions={<BalancePill />}
      footer={
        <>
          <Button label="Use another photo" onPress={onDiscard} />
          <ManualEntryButton />
        </>
      }
    >
      <Notice accent="cherry" message={message} />
      <ScanPhoto photo={photo} size="large" />
    </Screen>
  );
}
