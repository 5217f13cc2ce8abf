import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { usePalette } from '../../../theme/usePalette';
import { ShareSheet, type ShareSheetProps } from './ShareSheet';

interface Props extends Omit<ShareSheetProps, 'onHidden'> {
  exporting: boolean;
}

export function ShareButton({ exporting, ...sheetProps }: Props) {
  const { bitters } = usePalette();
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      {exporting ? (
        <ActivityIndicator
          aria-label="Making the PDF"
          color={bitters}
          className="h-11 w-11"
        />
      ) : (
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => setSheetOpen(true)}
        />
      )}
      {sheetOpen && (
        <ShareSheet {...sheetProps} onHidden={() => setSheetOpen(false)} />
      )}
    </>
  );
}
