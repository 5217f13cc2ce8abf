import { z } from 'zod';
import { DISPLAY_UNITS } from './enums';
import { currency } from './fields';

export const settingsSchema = z.object({
  unit: z.enum(DISPLAY_UNITS),
  currency,
});

export type Settings = z.infer<typeof settingsSchema>;
