import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { ShareWithTeamRow } from '../../../components/teams/ShareWithTeamRow';
import { useAccess } from '../../../hooks/useAccess';
import { useAccount } from '../../../hooks/useAccount';
import { useOnline } from '../../../hooks/useOnline';
import { useSheetResult } from '../../../hooks/useSheetResult';
import type { DrinkList, Recipe } from '../../../shared/records/types';
import type { MenuItem } from '../../../stores/overlayStore';
import { LinkPanel } from './LinkPanel';

export interface ShareSheetProps {
  record: Recipe | DrinkList;
  exportOptions: (MenuItem | false)[];
  onHidden(): void;
}

export function ShareSheet({
  record,
  exportOptions,
  onHidden,
}: ShareSheetProps) {
  const { navigate } = useNavigation();
  const { signedIn } = useAccount();
  const { canEdit } = useAccess(record.teamId);
  const isOnline = useOnline();
  const [linkSelected, setLinkSelected] = useState(false);
  // iOS cannot present its share sheet while a modal is closing, so actions run afterwards.
  const { sheet, finish } = useSheetResult<() => void>(action => {
    onHidden();
    action?.();
  });
  const canShareLink = canEdit && signedIn;
  const exportItems = exportOptions.filter(option => option !== false);

  return (
    <Sheet {...sheet} title={`Share ${record.name}`}>
      {canEdit && (
        <OfflineBanner message="Offline. Links need a connection, but PDFs still work." />
      )}
      {canShareLink && linkSelected ? (
        <LinkPanel record={record} />
      ) : (
        <>
          {canShareLink && (
            <RowCard>
              <Row
                icon={QrCode}
                title="Link and QR code"
                detail="Always up to date, and needs no account to read"
                disabled={!isOnline}
                onPress={() => setLinkSelected(true)}
              />
              <ShareWithTeamRow record={record} onClose={sheet.onClose} />
            </RowCard>
          )}
          {canEdit && !signedIn && (
            <RowCard>
              <Row
                icon={LogIn}
                title="Sign in to share a link"
                detail="Links, QR codes and teams need an account"
                onPress={() => finish(() => navigate('SignIn'))}
              />
            </RowCard>
          )}
          {exportItems.length > 0 && (
            <RowCard>
              {exportItems.map(({ label, detail, icon, onPress }) => (
                <Row
                  key={label}
                  icon={icon}
                  title={label}
                  detail={detail}
                  trailing={null}
                  onPress={() => finish(onPress)}
                />
              ))}
            </RowCard>
          )}
          {canShareLink && (
            <Button
              compact
              look="quiet"
              label="See all your links"
              onPress={() => finish(() => navigate('MyLinks'))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
