import type { Settings } from '../shared/records/settings';
import type { DeviceLocale } from './device/types';

/** Where bars measure in ounces. */
const OUNCE_REGIONS = ['US', 'CA', 'PR'];

export const settingsFor = (locale: DeviceLocale): Settings => ({
  unit: OUNCE_REGIONS.includes(locale.region) ? 'oz' : 'ml',
  currency: locale.currency,
});
