import { type Edit, add, change } from './edits';
import type { BarRecord } from './types';

/** A record has no stamp until it is first committed. */
export const isDraft = (record: BarRecord) => record.stamp === '';

/** What an editor commits, whether it opened on a draft or on a saved record. */
export const addOrChange = <R extends BarRecord>(
  record: R,
  fields: Partial<NoInfer<R>>,
): Edit =>
  isDraft(record) ? add({ ...record, ...fields }) : change(record, fields);
