import { createRoot } from 'react-dom/client';
import App from '../../App';
import type { DeviceStorage } from '../../services/device/types';
import { browser } from './device/browser';
import { DatePicker } from './device/DatePicker';
import { files } from './device/files';
import { locale } from './device/locale';
import { network } from './device/network';
import { pdf } from './device/pdf';
import { shareSheet } from './device/shareSheet';
import { splash } from './device/splash';
import { find } from './dom';

export function mountApp(storage: DeviceStorage) {
  const services = {
    storage,
    locale,
    network,
    pdf,
    files,
    DatePicker,
    shareSheet,
    browser,
    splash,
  };
  createRoot(find('#root')).render(<App services={services} />);
}
