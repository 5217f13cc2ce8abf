import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashGuard } from './components/CrashGuard';
import { Overlays } from './components/overlays/Overlays';
import { AccountProvider } from './contexts/AccountProvider';
import { AccountScope } from './contexts/AccountScope';
import { DeviceContext } from './contexts/DeviceContext';
import { RootStack } from './navigation/RootStack';
import { useIncomingLinks } from './navigation/useIncomingLinks';
import type { DeviceServices } from './services/device/types';

interface Props {
  services: DeviceServices;
  /** The server that Sign-in offers. Without one, it asks. */
  serverUrl?: string;
}

export default function App({ services, serverUrl = '' }: Props) {
  const dark = useColorScheme() === 'dark';
  useIncomingLinks(services.incomingLinks);
  return (
    <DeviceContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <CrashGuard onCrash={() => services.splash.hide()}>
            <AccountProvider serverUrl={serverUrl}>
              <AccountScope>
                <RootStack />
              </AccountScope>
              <Overlays host={null} />
            </AccountProvider>
          </CrashGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
