import type { PublishedSpec } from '../api/variations';
import { toStored } from '../bar/decimal';
import type { RecipeDraft } from './recipeDraft';

/** The catalogue's `amountText` for a missing amount. Unlike the others, it does not quote the source. */
const MISSING_AMOUNT_TEXT = 'not stated';

export const toRecipeDraft = (spec: PublishedSpec): RecipeDraft => ({
  name: spec.title,
  glass: spec.glass,
  method: spec.technique ? `${spec.technique}.` : '',
  dilutionPct: toStored(spec.dilutionPct),
  sourceUrl: spec.sourceUrl,
  lines: spec.lines.map(({ amount, amountText, abv, ...line }) => ({
    ...line,
    amount: amount === null ? null : toStored(amount),
    ...(amountText !== MISSING_AMOUNT_TEXT && { amountText }),
    ...(abv !== undefined && { abv: toStored(abv) }),
  })),
});
