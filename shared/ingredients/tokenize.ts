import { fold } from '../records/names';

/** Folded words without punctuation, in one spelling. A ratio such as "2:1" stays one token. */
export const tokenizeText = (text: string): string[] =>
  fold(text)
    .replace(/'/g, '')
    .replace(/\bwhisky\b/g, 'whiskey')
    .replace(/\bpassionfruit\b/g, 'passion fruit')
    .split(/[\s.,;!?#*%&+/()[\]"“”®_–—-]+|:(?!\d)/)
    .filter(Boolean);
