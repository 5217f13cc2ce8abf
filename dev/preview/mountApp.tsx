import { createRoot } from 'react-dom/client';
import App from '../../App';
import { rootNavigation } from '../../navigation/rootNavigation';
import type { DeviceStorage } from '../../services/device/types';
import { browser } from './device/browser';
import { clipboard } from './device/clipboard';
import { DatePicker } from './device/DatePicker';
import { filePicker } from './device/filePicker';
import { files } from './device/files';
import { incomingLinks } from './device/incomingLinks';
import { keepAwake } from './device/keepAwake';
import { locale } from './device/locale';
import { network } from './device/network';
import { pdf } from './device/pdf';
import { photos } from './device/photos';
import { QrScanner } from './device/QrScanner';
import { secretsIn } from './device/secrets';
import { shareSheet } from './device/shareSheet';
import { splash } from './device/splash';
import { systemSettings } from './device/systemSettings';
import { find } from './dom';

declare global {
  interface Window {
    /** Lets tests open a route directly. */
    rootNavigation: typeof rootNavigation;
  }
}

export function mountApp(storage: DeviceStorage) {
  window.rootNavigation = rootNavigation;
  const services = {
    storage,
    secrets: secretsIn(storage.open('secrets')),
    locale,
    network,
    pdf,
    files,
    filePicker,
    DatePicker,
    shareSheet,
    clipboard,
    QrScanner,
    photos,
    systemSettings,
    incomingLinks,
    browser,
    keepAwake,
    splash,
  };
  createRoot(find('#root')).render(
    <App services={services} serverUrl={import.meta.env.VITE_API_URL} />,
  );
}
