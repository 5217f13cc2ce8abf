import type { draftPrep } from '../../shared/records/drafts';
import { lines, type PrepKey } from './pours';

export const PREPS: Record<PrepKey, Parameters<typeof draftPrep>[0]> = {
  sugarSyrup: {
    name: 'Sugar syrup',
    type: 'syrup',
    method:
      'Stir the sugar into warm water until clear. Cool, bottle and chill.',
    lines: lines({ sugar: [500, 'g'], water: 500 }),
    yieldMl: '800',
    containerMl: '500',
    shelfLifeDays: 28,
  },
  honeyGinger: {
    name: 'Honey and ginger syrup',
    type: 'syrup',
    method:
      'Slice the ginger. Simmer everything for 5 minutes, steep overnight and strain.',
    lines: lines({ honey: [400, 'g'], ginger: [150, 'g'], water: 400 }),
    yieldMl: '650',
    containerMl: '500',
    shelfLifeDays: 14,
  },
  limeCordial: {
    name: 'Lime cordial',
    type: 'cordial',
    method:
      'Steep the spent lime shells in the syrup for an hour. Add the juice and strain.',
    lines: lines({ sugarSyrup: 600, lime: 450 }),
    yieldMl: '1000',
    containerMl: '500',
    shelfLifeDays: 10,
  },
};
