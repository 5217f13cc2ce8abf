import { StackActions } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useEffect } from 'react';
import { useLinkStore } from '../stores/linkStore';
import { findInterruptedRoute, getLinkRoute } from './linkRouting';
import { rootNavigation } from './rootNavigation';

const saveInterruptedRoute = () =>
  useLinkStore.setState({
    interruptedRoute: findInterruptedRoute(rootNavigation.getRootState()),
  });

/** Opens queued deep links, and tracks the screen that a sign-in interrupts. */
export function useLinkNavigation(navigatorReady: boolean) {
  const incomingLink = useLinkStore(state => state.incomingLink);

  useEffect(() => {
    if (!navigatorReady || !incomingLink) {
      return;
    }
    useLinkStore.setState({ incomingLink: null });
    const { name, params } = getLinkRoute(incomingLink);
    if (!dequal(rootNavigation.getCurrentRoute()?.params, params)) {
      // A push keeps any unsaved form below it.
      rootNavigation.dispatch(StackActions.push(name, params));
    }
  }, [navigatorReady, incomingLink]);

  useEffect(() => {
    if (!navigatorReady) {
      return;
    }
    saveInterruptedRoute();
    return rootNavigation.addListener('state', saveInterruptedRoute);
  }, [navigatorReady]);
}
