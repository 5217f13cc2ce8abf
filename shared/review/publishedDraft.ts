import type { PublishedSpec } from '../api/variations';
import { toStored } from '../bar/decimal';
import type { RecipeDraft } from './recipeDraft';

export const toRecipeDraft = (spec: PublishedSpec): RecipeDraft => ({
  name: spec.title,
  glass: spec.glass,
  method: spec.technique ? `${spec.technique}.` : '',
  dilutionPct: toStored(spec.dilutionPct),
  sourceUrl: spec.sourceUrl,
  lines: spec.lines.map(({ amount, abv, ...line }) => ({
    ...line,
    amount: amount === null ? null : toStored(amount),
    ...(abv !== undefined && { abv: toStored(abv) }),
  })),
});
