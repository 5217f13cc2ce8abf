import ExternalLink from 'lucide-react-native/icons/external-link';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import type { PublishedSpec } from '../../shared/api/variations';
import { showFailure } from '../../stores/overlayStore';

export function SourceLink({ spec }: { spec: PublishedSpec }) {
  const { browser } = useDevice();
  return (
    <Pressable
      role="link"
      aria-label={`${spec.sourceTitle}, source of ${spec.title}`}
      onPress={() => browser.open(spec.sourceUrl).catch(showFailure)}
      className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
    >
      <View className="shrink-0">
        <Icon of={ExternalLink} tone="tonic" size={16} />
      </View>
      <Text variant="label" tone="tonic" numberOfLines={2} className="shrink">
        {spec.sourceTitle}
      </Text>
    </Pressable>
  );
}
