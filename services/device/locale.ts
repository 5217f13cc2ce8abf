import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { DeviceLocale } from './types';

export function readLocale(): DeviceLocale {
  return {
    tag: getLocales()[0]?.languageTag ?? 'en-US',
    region: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    decimalSeparator:
      getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  };
}
