import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { getLinkRoute } from '../../navigation/linkRouting';
import type { RouteProps } from '../../navigation/types';
import type { ScannerFailure } from '../../services/device/types';
import { type AppLink, parseLink } from '../../shared/parsing/links';
import { PasteLinkForm } from './PasteLinkForm';
import { ScannerFailureSlate } from './ScannerFailureSlate';
import { useIsForeground } from './useIsForeground';

const renderFailure = (failure: ScannerFailure) => (
  <ScannerFailureSlate failure={failure} />
);

export function ScanCodeScreen({ navigation }: RouteProps<'ScanCode'>) {
  const { QrScanner } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [codeRejected, setCodeRejected] = useState(false);
  // The camera reports the same code on every frame until it unmounts.
  const linkOpened = useRef(false);

  function openLink(link: AppLink) {
    if (!linkOpened.current) {
      linkOpened.current = true;
      const { name, params } = getLinkRoute(link);
      navigation.replace(name, params);
    }
  }

  function handleScan(text: string) {
    const link = parseLink(text);
    if (link) {
      openLink(link);
    } else {
      setCodeRejected(true);
    }
  }

  return (
    <Screen
      title="Scan a QR code"
      footer={<PasteLinkForm onSubmit={openLink} />}
    >
      <OfflineBanner message="You’re offline. Opening a link needs a connection." />
      <View className="min-h-80 justify-center overflow-hidden rounded-card bg-card">
        <QrScanner
          active={isFocused && isForeground}
          onScan={handleScan}
          renderFailure={renderFailure}
        />
      </View>
      {codeRejected ? (
        <Notice
          accent="cherry"
          message="That isn’t a Pourbook code. Scan one from a shared recipe, a list or a team invitation."
        />
      ) : (
        <Text tone="smoke" className="text-center">
          A Pourbook code opens a shared recipe, a list or a team invitation.
        </Text>
      )}
    </Screen>
  );
}
