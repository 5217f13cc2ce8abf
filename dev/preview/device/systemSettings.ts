import type { SystemSettings } from '../../../services/device/types';
import { showSystemDialog } from './systemDialog';

export const systemSettings: SystemSettings = {
  open: () =>
    showSystemDialog(
      'System settings',
      'A phone opens its settings for Pourbook here. In the preview, permissions are a switch in the panel.',
    ),
};
