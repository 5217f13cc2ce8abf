import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Hairline } from '../../components/Card';
import { LinkCode } from '../../components/links/LinkCode';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { useShareLinks } from '../../hooks/useShareLinks';
import { useSheetResult } from '../../hooks/useSheetResult';
import type { ShareLink } from '../../shared/api/shares';
import { formatLinkExpiry } from './formatLinkExpiry';
import { MyLinkRow } from './MyLinkRow';

function LinkCodeSheet({
  link,
  onHidden,
}: {
  link: ShareLink;
  onHidden(): void;
}) {
  const { sheet } = useSheetResult(onHidden);
  return (
    <Sheet {...sheet} title={link.targetName}>
      <LinkCode
        url={link.url}
        title={link.targetName}
        caption={formatLinkExpiry(link)}
      />
    </Sheet>
  );
}

function LinkList({ onSelect }: { onSelect(link: ShareLink): void }) {
  const { navigate } = useNavigation();
  const { signedIn } = useAccount();
  const isOnline = useOnline();
  const query = useShareLinks();

  if (!signedIn) {
    return (
      <BlankSlate
        icon={Link}
        title="Sign in to see your links"
        message="Links to your recipes and lists belong to your account."
      >
        <Button label="Sign in" onPress={() => navigate('SignIn')} />
      </BlankSlate>
    );
  }
  if (!query.data) {
    return isOnline ? (
      <QueryFallback query={query} subject="your links" />
    ) : null;
  }
  if (query.data.length === 0) {
    return (
      <BlankSlate
        icon={Link}
        title="No live links"
        message="Open a recipe or a list and tap Share to make a link and a QR code."
      />
    );
  }
  return (
    <VirtualList
      data={query.data}
      keyExtractor={link => link.token}
      ItemSeparatorComponent={Hairline}
      renderItem={({ item }) => <MyLinkRow link={item} onSelect={onSelect} />}
    />
  );
}

export function MyLinksScreen() {
  const [selectedLink, setSelectedLink] = useState<ShareLink>();
  return (
    <Screen title="Your links" scrolls={false}>
      <View className="flex-1 gap-2 px-4">
        <OfflineBanner message="Offline. Seeing and revoking links needs a connection." />
        <LinkList onSelect={setSelectedLink} />
      </View>
      {selectedLink && (
        <LinkCodeSheet
          link={selectedLink}
          onHidden={() => setSelectedLink(undefined)}
        />
      )}
    </Screen>
  );
}
