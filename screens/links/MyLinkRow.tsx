import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { useRevokeShareLink } from '../../hooks/useShareLinks';
import type { ShareLink } from '../../shared/api/shares';
import { writtenDate } from '../../shared/bar/calendar';
import { formatLinkExpiry } from './formatLinkExpiry';

interface Props {
  link: ShareLink;
  onSelect(link: ShareLink): void;
}

export function MyLinkRow({ link, onSelect }: Props) {
  const { tag } = useFormat();
  const { profile } = useAccount();
  const isOnline = useOnline();
  const { revokeLink, isRevoking } = useRevokeShareLink(link);
  const createdOn = writtenDate(new Date(link.createdAt), tag);
  const creator =
    link.createdBy === profile?.id ? '' : ` by ${link.creatorName}`;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Row
          icon={QrCode}
          title={link.targetName}
          detail={`Made ${createdOn}${creator}\n${formatLinkExpiry(link)}`}
          trailing={null}
          onPress={() => onSelect(link)}
        />
      </View>
      <Button
        compact
        look="secondary"
        label="Revoke"
        spokenLabel={`Revoke the link to ${link.targetName}`}
        busy={isRevoking}
        disabled={!isOnline}
        onPress={revokeLink}
      />
    </View>
  );
}
