export const capitalizeText = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** At most `maxLength` UTF-16 code units, ellipsis included. Never splits a surrogate pair. */
export const truncateText = (text: string, maxLength: number) =>
  text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`
    : text;
