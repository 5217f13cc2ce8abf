import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentProps,
  type ComponentType,
  useMemo,
  useState,
} from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { useDevice } from '../contexts/DeviceContext';
import { useAccountState } from '../hooks/useAccount';
import { useLinkStore } from '../stores/linkStore';
import { usePalette } from '../theme/usePalette';
import { rootNavigation } from './rootNavigation';
import { SCREENS } from './screens';
import type { RootRoutes } from './types';
import { useLinkNavigation } from './useLinkNavigation';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const Stack = createNativeStackNavigator<RootRoutes>();

function createInitialState(justRegistered: boolean) {
  const { interruptedRoute } = useLinkStore.getState();
  return {
    routes: [
      { name: 'Library' },
      ...(interruptedRoute ? [interruptedRoute] : []),
      ...(justRegistered ? [{ name: 'ConfirmEmail' }] : []),
    ],
  };
}

const guarded: ComponentProps<typeof Stack.Navigator>['screenLayout'] = ({
  children,
  navigation,
  route,
}) => (
  <CrashGuard onBack={route.name === 'Library' ? undefined : navigation.goBack}>
    {children}
  </CrashGuard>
);

export function RootStack() {
  const { splash } = useDevice();
  const justRegistered = useAccountState(state => state.justRegistered);
  const [initialState] = useState(() => createInitialState(justRegistered));
  const [ready, setReady] = useState(false);
  useLinkNavigation(ready);
  useSignInOnExpiry();
  const { paper } = usePalette();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: paper },
    }),
    [paper],
  );

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setReady(true);
        splash.hide();
      }}
    >
      <Stack.Navigator
        initialRouteName="Library"
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
