/** At four bytes a character, this stays inside the 255 bytes that a file name may take. */
const MAX_CHARACTERS = 60;

/** What a file system refuses, with control codes, broken surrogates and direction overrides. */
const UNSAFE = /[\\/:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]/u;

/** A name that any phone or computer can save, from text that may already end in the extension. */
export function safeFileName(text: string, extension: string): string {
  const suffix = `.${extension}`;
  const title = text.toLowerCase().endsWith(suffix)
    ? text.slice(0, -suffix.length)
    : text;
  // One character at a time, since Babel's rewrite of the pattern misreads neighbouring surrogates.
  const characters = Array.from(title, character =>
    UNSAFE.test(character) ? ' ' : character,
  );
  const words = trimEnds(characters.join('').replace(/\s+/g, ' '));
  const stem = trimEnds(Array.from(words).slice(0, MAX_CHARACTERS).join(''));
  return `${stem || 'Pourbook'}${suffix}`;
}

/** The same, for text that ends in its own extension. */
export const safeFullName = (text: string) =>
  safeFileName(text, text.slice(text.lastIndexOf('.') + 1));

function trimEnds(text: string): string {
  return text.replace(/^[. ]+|[. ]+$/g, '');
}
