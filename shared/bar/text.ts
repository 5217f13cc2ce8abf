export const capitalizeText = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** At most `maxLength` UTF-16 code units. Never splits a surrogate pair. */
export const sliceText = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');

/** The ellipsis counts towards `maxLength`. */
export const truncateText = (text: string, maxLength: number) =>
  text.length > maxLength ? `${sliceText(text, maxLength - 1)}…` : text;
