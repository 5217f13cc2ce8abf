import {
  type Settings,
  settingsSchema,
} from '../../../../shared/records/settings';
import { Follows } from '../../common/validation';

export class SettingsDto implements Partial<Settings> {
  @Follows(settingsSchema.shape.unit.optional())
  unit?: Settings['unit'];

  @Follows(settingsSchema.shape.currency.optional())
  currency?: string;
}
