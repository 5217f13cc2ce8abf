import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import App from './App';
import { name, serverUrl } from './app.json';
import { browser } from './services/device/browser';
import { clipboard } from './services/device/clipboard';
import { DatePicker } from './services/device/DatePicker';
import { filePicker } from './services/device/filePicker';
import { files } from './services/device/files';
import { incomingLinks } from './services/device/incomingLinks';
import { keepAwake } from './services/device/keepAwake';
import { readLocale } from './services/device/locale';
import { network } from './services/device/network';
import { pdf } from './services/device/pdf';
import { photos } from './services/device/photos';
import { QrScanner } from './services/device/QrScanner';
import { secrets } from './services/device/secrets';
import { shareSheet } from './services/device/shareSheet';
import { splash } from './services/device/splash';
import { systemSettings } from './services/device/systemSettings';
import { storage } from './services/device/storage';

/** @type {import('./services/device/types').DeviceServices} */
const services = {
  storage,
  secrets,
  locale: readLocale(),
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

function Pourbook() {
  return <App services={services} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(name, () => Pourbook);
