import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashGuard } from './components/CrashGuard';
import { Overlays } from './components/overlays/Overlays';
import { DeviceContext } from './contexts/DeviceContext';
import { LibraryProvider } from './contexts/LibraryProvider';
import { RootStack } from './navigation/RootStack';
import type { DeviceServices } from './services/device/types';

export default function App({ services }: { services: DeviceServices }) {
  const dark = useColorScheme() === 'dark';
  return (
    <DeviceContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <CrashGuard onCrash={() => services.splash.hide()}>
            <LibraryProvider>
              <RootStack />
              <Overlays host={null} />
            </LibraryProvider>
          </CrashGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
