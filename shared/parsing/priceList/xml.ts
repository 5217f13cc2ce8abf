import { decodeUtf8 } from '../importFiles';

const ESCAPE = /&(amp|lt|gt|quot|apos);|&#(\d+|x[\da-f]+);|_x([\da-f]{4})_/gi;
const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};
const MAX_CODE_POINT = 0x10ffff;
const PROLOG_LENGTH = 200;

/** Decodes a workbook part, and strips namespace prefixes from its tags. */
export function decodeXml(bytes: Uint8Array | undefined): string {
  const xml = bytes ? decodeUtf8(bytes) : '';
  return /<\w+:/.test(xml.slice(0, PROLOG_LENGTH))
    ? xml.replace(/<(\/?)\w+:/g, '<$1')
    : xml;
}

export const unescapeXml = (text: string) =>
  text.replace(
    ESCAPE,
    (escape, entity?: string, reference?: string, hexCode?: string) => {
      if (entity) {
        return ENTITIES[entity] ?? escape;
      }
      const codePoint = Number(reference ? `0${reference}` : `0x${hexCode}`);
      return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : '';
    },
  );

/** Returns a fragment per `tagName` element, from its attributes up to the next such element. */
export const splitElements = (xml: string, tagName: string) =>
  xml.split(new RegExp(`<${tagName}(?=[\\s/>])`)).slice(1);

/** Returns the first `tagName` element, or `''`. */
export function findElement(xml: string, tagName: string): string {
  const start = xml.indexOf(`<${tagName}`);
  const end = xml.indexOf(`</${tagName}>`);
  return start === -1 || end === -1 ? '' : xml.slice(start, end);
}

/** Reads an attribute of the first tag in `fragment`; `''` if it is absent. */
export function getAttribute(fragment: string, name: string): string {
  const pattern = new RegExp(`^[^>]*?\\s${name}=(?:"([^"]*)"|'([^']*)')`);
  const match = pattern.exec(fragment);
  return unescapeXml(match?.[1] ?? match?.[2] ?? '');
}

/** Joins the text runs of a shared or inline string, without its phonetic guide. */
export function readRichText(fragment: string): string {
  const [content = ''] = fragment.split('<rPh', 1);
  const runs = content
    .split('</t>')
    .slice(0, -1)
    .map(run => run.slice(run.indexOf('>', run.lastIndexOf('<')) + 1));
  return unescapeXml(runs.join(''));
}
