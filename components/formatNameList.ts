import type { Format } from '../shared/bar/format';

/** "Gin, Campari and 3 more", with at most `maxCount` names. */
export function formatNameList(
  records: readonly { name: string }[],
  maxCount: number,
  format: Format,
) {
  const names = records.slice(0, maxCount).map(record => record.name);
  const omittedCount = records.length - names.length;
  const suffix =
    omittedCount > 0 ? ` and ${format.number(omittedCount)} more` : '';
  return names.join(', ') + suffix;
}
