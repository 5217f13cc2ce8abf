import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '../../contexts/DeviceContext';
import { showFailure, showToast } from '../../stores/overlayStore';
import palettes from '../../theme/palette.json';
import { Button } from '../Button';
import { Text } from '../Text';

const CODE_SIZE = 232;
const QUIET_ZONE = 26;

interface Props {
  url: string;
  /** The subject line, for share targets that have one. */
  title: string;
  caption?: string;
}

/** Shows `url` as a QR code, with buttons to copy and send it. */
export function LinkCode({ url, title, caption }: Props) {
  const { clipboard, shareSheet } = useDevice();
  const copyLink = () =>
    clipboard
      .writeText(url)
      .then(() => showToast({ message: 'Link copied' }), showFailure);
  const sendLink = () =>
    shareSheet.shareLink({ url, title }).catch(showFailure);

  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label="QR code"
        className="self-center overflow-hidden rounded-card border border-rim"
      >
        {/* Dark on light in both themes, since many scanners reject inverted codes. */}
        <QRCode
          value={url}
          size={CODE_SIZE}
          quietZone={QUIET_ZONE}
          color={palettes.light.stout}
          backgroundColor={palettes.light.card}
        />
      </View>
      <View className="gap-0.5">
        {!!caption && (
          <Text variant="label" className="text-center">
            {caption}
          </Text>
        )}
        <Text
          selectable
          variant="caption"
          numberOfLines={1}
          className="text-center"
        >
          {url}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <Button
          label="Copy link"
          icon={Copy}
          look="secondary"
          className="flex-1"
          onPress={copyLink}
        />
        <Button
          label="Send link"
          icon={Send}
          className="flex-1"
          onPress={sendLink}
        />
      </View>
    </View>
  );
}
