import { toStored } from '../../../shared/bar/decimal';
import { parseNumber } from '../../../shared/parsing/numbers';
import { parseVolume } from '../../../shared/parsing/quantities';
import type { Prompt } from './script';

/** Thrown by a script to end it early. The message becomes the reply. */
export class EarlyReply extends Error {}

const NUMBER = String.raw`\d(?:[\d.,’\u00a0\u202f]*\d)?`;
const VOLUME_UNIT = String.raw`(?:ml|cl|oz|l|lit(?:re|er)s?)\b`;
const COUNT_UNIT = String.raw`(?:serves?|servings?|drinks?|guests?|people)\b`;

/** The number that is followed by `suffixPattern`, as a decimal string. */
export function findNumber(
  { message, decimalSeparator }: Prompt,
  suffixPattern: string,
) {
  const [, digits = ''] =
    new RegExp(`(${NUMBER}) ?(?:${suffixPattern})`, 'i').exec(message) ?? [];
  const parsed = parseNumber(digits, decimalSeparator);
  return parsed.ok ? toStored(parsed.value) : undefined;
}

/** "20 serves", "100 guests", or a number that ends a clause. */
export const findCount = (prompt: Prompt) =>
  findNumber(prompt, `${COUNT_UNIT}|at |with |$`);

export function findVolumeMl({ message, decimalSeparator }: Prompt) {
  const [volume = ''] =
    new RegExp(`${NUMBER} ?${VOLUME_UNIT}`, 'i').exec(message) ?? [];
  const parsed = parseVolume(volume, decimalSeparator, 'ml');
  return parsed.ok ? parsed.value : undefined;
}

const QUANTITY_PHRASE = new RegExp(
  `,? ?(?:(?:\\b(?:for|to|about) )?${NUMBER} ?(?:${VOLUME_UNIT}|${COUNT_UNIT})(?: of)?|\\bfor ${NUMBER}$)`,
  'gi',
);

/** "2 litres of Negroni" and "Negroni for 20" both become "Negroni". */
export const removeQuantities = (text: string) =>
  text.replace(QUANTITY_PHRASE, '').trim();

export const removeArticle = (text: string) =>
  text.trim().replace(/^(?:an?|the|my|our) /i, '');

export const formatBullets = (items: readonly string[]) =>
  items.map(item => `• ${item}`).join('\n');

export const joinParagraphs = (...paragraphs: (string | false | undefined)[]) =>
  paragraphs.filter(Boolean).join('\n\n');

export const formatMissingData = (missingData?: string[]) =>
  missingData && `To complete the figures:\n${formatBullets(missingData)}`;
