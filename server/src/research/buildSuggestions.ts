import { isEAN } from 'class-validator';
import {
  type Suggestion,
  type SuggestionField,
  suggestionSchema,
} from '../../../shared/api/research';
import * as field from '../../../shared/records/fields';
import { LIMITS } from '../../../shared/records/limits';
import { getSiteName } from '../../../shared/research/getSiteName';
import type { SearchResult } from '../model/modelReply';
import type { Findings } from './findingsTool';

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const MAX_GTIN_LENGTH = 14;

/** Zero padding preserves the check digit, and lets `isEAN` verify a 12-digit UPC. */
const isValidGtin = (barcode: string) =>
  GTIN_PATTERN.test(barcode) && isEAN(barcode.padStart(MAX_GTIN_LENGTH, '0'));

/** Falls back to the site's name if `title` is blank or cannot be stored. */
const getSourceTitle = ({ title, url }: SearchResult) =>
  field.name
    .catch(getSiteName(url))
    .parse(title.replace(/\s+/g, ' ').trim().slice(0, LIMITS.name));

/** Keeps each finding that has valid values and cites an http(s) URL from `searchResults`. */
export function buildSuggestions(
  { category, abv, size, price, barcode }: Findings,
  searchResults: readonly SearchResult[],
): Suggestion[] {
  function buildSuggestion(
    name: SuggestionField,
    finding: Findings[SuggestionField],
  ) {
    const source = searchResults.find(({ url }) => url === finding?.sourceUrl);
    if (!source) {
      return undefined;
    }
    return suggestionSchema.safeParse({
      field: name,
      values: finding,
      sourceUrl: source.url,
      sourceTitle: getSourceTitle(source),
    }).data;
  }

  return [
    buildSuggestion('category', category),
    buildSuggestion('abv', abv),
    // A price's source also states the size that it is for.
    buildSuggestion('size', size) ?? buildSuggestion('size', price),
    buildSuggestion('price', price),
    barcode && isValidGtin(barcode.barcode)
      ? buildSuggestion('barcode', barcode)
      : undefined,
  ].filter(suggestion => suggestion !== undefined);
}
