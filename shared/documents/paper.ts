/** The regions that print on US Letter, as the Unicode CLDR lists them. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (region: string) =>
  LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';
