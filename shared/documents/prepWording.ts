import type { Format } from '../bar/format';
import type { PrepBatch } from '../bar/scaling';
import type { PrepType } from '../records/enums';
import type { Prep } from '../records/types';
import { type Headline, dotted } from './wording';

const KINDS: Record<PrepType, string> = {
  syrup: 'Syrup',
  cordial: 'Cordial',
  infusion: 'Infusion',
  other: 'House prep',
};

/** "Syrup · Keeps 14 days". */
export const prepSubtitle = ({ type, shelfLifeDays }: Prep, format: Format) =>
  dotted(
    KINDS[type],
    shelfLifeDays !== null && `Keeps ${format.count(shelfLifeDays, 'day')}`,
  );

export const containerHeadlines = (
  { containers, leftoverMl }: PrepBatch,
  format: Format,
): Headline[] => [
  {
    value: format.number(containers),
    label: containers === 1 ? 'container' : 'containers',
  },
  { value: format.volume(leftoverMl), label: 'leftover' },
];

export const lastFillMl = ({ containerMl }: Prep, { leftoverMl }: PrepBatch) =>
  leftoverMl.negated().plus(containerMl);

/** "Leftover" alone could be read as spare liquid. */
export const leftoverNote = (prep: Prep, batch: PrepBatch, format: Format) =>
  batch.leftoverMl.gt(0)
    ? `The ${batch.containers > 1 ? 'last ' : ''}${format.size(prep.containerMl, 'ml')} container holds ${format.volume(lastFillMl(prep, batch))}, with ${format.volume(batch.leftoverMl)} of room left over.`
    : '';
