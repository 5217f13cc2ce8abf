import ExternalLink from 'lucide-react-native/icons/external-link';
import { Pressable, View } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { showFailure } from '../stores/overlayStore';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  url: string;
  label: string;
  spokenLabel?: string;
}

/** Opens `url` in the in-app browser. */
export function WebLink({ url, label, spokenLabel }: Props) {
  const { browser } = useDevice();
  return (
    <Pressable
      role="link"
      aria-label={spokenLabel ?? label}
      onPress={() => browser.open(url).catch(showFailure)}
      className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
    >
      <View className="shrink-0">
        <Icon of={ExternalLink} tone="tonic" size={16} />
      </View>
      <Text variant="label" tone="tonic" numberOfLines={2} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
