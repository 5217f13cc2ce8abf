import { blendOf, type Part } from '../bar/blend';
import { buildFreeTextLine } from '../bar/changes';
import { findRecord } from '../records/dependencies';
import type { BarRecord, Library, Line } from '../records/types';

/** A team's record without references to other spaces. An id missing from `library` is left as it is. */
export function detachExternalReferences(
  record: BarRecord,
  library: Library,
): BarRecord {
  function isExternal(id: string | null | undefined) {
    const target = id ? findRecord(library, id) : undefined;
    return target !== undefined && target.teamId !== record.teamId;
  }

  function detachLine(part: Part): Line {
    const { line, ingredient } = part;
    if (!isExternal(line.pantryItemId ?? line.prepId)) {
      return line;
    }
    const isMergedIntoTeamProduct = ingredient?.teamId === record.teamId;
    return isMergedIntoTeamProduct
      ? { ...line, pantryItemId: ingredient.id }
      : buildFreeTextLine(part, library);
  }

  switch (record.entity) {
    case 'product':
      return isExternal(record.mergedInto)
        ? { ...record, mergedInto: null }
        : record;
    case 'prep':
    case 'recipe':
      return { ...record, lines: blendOf(record, library).map(detachLine) };
    case 'list':
      return {
        ...record,
        entries: record.entries.filter(entry => !isExternal(entry.id)),
      };
    case 'event':
      return record;
  }
}
