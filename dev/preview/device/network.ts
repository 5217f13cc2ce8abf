import type { NetworkState } from '../../../services/device/types';
import { isOn } from '../switches';

const EVENTS = ['online', 'offline', 'storage'];

export const network: NetworkState = {
  watch(listener) {
    const report = () => listener(navigator.onLine && !isOn('offline'));
    EVENTS.forEach(event => window.addEventListener(event, report));
    report();
    return () =>
      EVENTS.forEach(event => window.removeEventListener(event, report));
  },
};
