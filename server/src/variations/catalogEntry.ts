import type { PublishedSpec } from '../../../shared/api/variations';

/** A published spec with the labels that only ranking uses. */
export interface CatalogEntry extends PublishedSpec {
  /** The title of the drink that this one varies. */
  basedOn: string | null;
  /** Widely known drinks rank above equally similar ones. */
  isClassic: boolean;
}

export const toPublishedSpec = (entry: CatalogEntry): PublishedSpec => ({
  id: entry.id,
  title: entry.title,
  sourceTitle: entry.sourceTitle,
  sourceUrl: entry.sourceUrl,
  family: entry.family,
  glass: entry.glass,
  technique: entry.technique,
  dilutionPct: entry.dilutionPct,
  lines: entry.lines,
});
