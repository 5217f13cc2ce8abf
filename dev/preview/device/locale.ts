import currencies from 'country-to-currency';
import type { DeviceLocale } from '../../../services/device/types';

const currencyByRegion: Partial<Record<string, string>> = currencies;

const tag = new Intl.NumberFormat().resolvedOptions().locale;
const { region = 'US' } = new Intl.Locale(tag).maximize();

export const locale: DeviceLocale = {
  tag,
  region,
  currency: currencyByRegion[region] ?? 'USD',
  decimalSeparator: (1.5).toLocaleString(tag).includes(',') ? ',' : '.',
};
