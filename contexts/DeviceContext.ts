import type { DeviceServices } from '../services/device/types';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] =
  requiredContext<DeviceServices>('DeviceContext');
