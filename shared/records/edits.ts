import type { BarRecord } from './types';

/**
 * One record's part in a commit. Only what differs between `before` and `after`
 * is written, so an editor that has been open for a while overwrites nothing else.
 */
export interface Edit {
  before: BarRecord | null;
  after: BarRecord;
  /** Replaces the commit's stamp. Set for content that any user edit must win over. */
  stamp?: string;
  /** Set when `after` is an earlier state (an undo or a backup), so its price history is stored as given. */
  keepsPriceHistory?: boolean;
}

export const add = (record: BarRecord): Edit => ({
  before: null,
  after: record,
});

/** `record` is the version that the user was looking at. */
export const change = <R extends BarRecord>(
  record: R,
  fields: Partial<NoInfer<R>>,
): Edit & { after: R } => ({
  before: record,
  after: { ...record, ...fields },
});

export const remove = (record: BarRecord): Edit =>
  change(record, { deleted: true });
