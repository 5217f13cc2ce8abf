/* eslint-disable no-bitwise -- a name's set of letters is held as bits */
import { fold } from '../records/names';
import { memoByValue } from './memo';

const MOST_EDITS = 2;
const PARTS = MOST_EDITS + 1;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}\s]/gu;
const CHECKSUM_PRIME = 999_983;
const OFFSETS = [-2, -1, 0, 1, 2];

/** Where a close name's whole third can lie: at most `part` edits come before it, and at most the rest after. */
const PROBES = [0, 1, 2]
  .flatMap(part =>
    OFFSETS.flatMap(longerBy =>
      OFFSETS.map(shift => ({ part, longerBy, shift })),
    ),
  )
  .filter(
    ({ part, longerBy, shift }) =>
      Math.abs(shift) <= part &&
      Math.abs(longerBy - shift) <= MOST_EDITS - part,
  );

/** Lower case, without accents or punctuation. A name that is all symbols keeps them. */
export function normaliseName(name: string): string {
  const folded = fold(name);
  const words = folded.replace(PUNCTUATION, '').trim() || folded.trim();
  return words.replace(/\s+/g, ' ');
}

/** Whether that many insertions, deletions and substitutions turn `a` from `i` on into `b` from `j` on. */
export function isWithinEdits<Letter>(
  a: ArrayLike<Letter>,
  b: ArrayLike<Letter>,
  edits: number,
  i = 0,
  j = 0,
): boolean {
  if (Math.abs(a.length - i - (b.length - j)) > edits) {
    return false;
  }
  while (i < a.length && a[i] === b[j]) {
    i++;
    j++;
  }
  if (i === a.length || j === b.length) {
    return true;
  }
  return (
    edits > 0 &&
    (isWithinEdits(a, b, edits - 1, i + 1, j + 1) ||
      isWithinEdits(a, b, edits - 1, i + 1, j) ||
      isWithinEdits(a, b, edits - 1, i, j + 1))
  );
}

function spell(name: string) {
  const letters: number[] = [];
  // Running totals give any stretch of the name a checksum in one subtraction.
  const totals = [0];
  let total = 0;
  let alphabet = 0;
  for (const letter of name) {
    const code = letter.codePointAt(0) ?? 0;
    total += (code * code * code) % CHECKSUM_PRIME;
    alphabet |= 1 << (code % 32);
    letters.push(code);
    totals.push(total);
  }
  return { name, letters, totals, alphabet };
}

/** Each letter that a name lacks takes an edit, which rules most pairs out cheaply. */
function lacksAtMostTwo(alphabet: number, wanted: number) {
  const lacking = wanted & ~alphabet;
  const afterFirst = lacking & (lacking - 1);
  return (afterFirst & (afterFirst - 1)) === 0;
}

/** Stands for one third of a name of `length` letters, read `shift` places along. A clash only costs a comparison. */
function partKey(totals: number[], length: number, part: number, shift = 0) {
  const start = totals[Math.floor((length * part) / PARTS) + shift] ?? 0;
  const end = totals[Math.floor((length * (part + 1)) / PARTS) + shift] ?? 0;
  return end - start + length * PARTS + part;
}

/**
 * Gives a function that files a name, and says which names filed before it are within two edits.
 * Two edits leave a third of a name whole, so only names that share a third are compared
 * (Li and others, Pass-Join).
 */
export function createNameIndex() {
  const filed = new Map<number, ReturnType<typeof spell>[]>();
  return memoByValue((name: string): ReadonlySet<string> => {
    const spelling = spell(name);
    const { letters, totals, alphabet } = spelling;
    const close = new Set<string>();
    const compare = (other: typeof spelling) => {
      if (
        lacksAtMostTwo(alphabet, other.alphabet) &&
        lacksAtMostTwo(other.alphabet, alphabet) &&
        isWithinEdits(letters, other.letters, MOST_EDITS)
      ) {
        close.add(other.name);
      }
    };
    PROBES.forEach(({ longerBy, part, shift }) =>
      filed
        .get(partKey(totals, letters.length - longerBy, part, shift))
        ?.forEach(compare),
    );
    for (let part = 0; part < PARTS; part++) {
      fileUnder(filed, partKey(totals, letters.length, part), spelling);
    }
    return close;
  });
}

export function fileUnder<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
) {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

/** A name's words and spaces as typed, each saying whether the other name lacks it there. */
export function markDifferences(name: string, other: string) {
  const theirs = other.split(/\s+/).map(normaliseName);
  let next = 0;
  return name.split(/(\s+)/).map(text => {
    if (text.trim() === '') {
      return { text, differs: false };
    }
    const found = theirs.indexOf(normaliseName(text), next);
    next = Math.max(next, found + 1);
    return { text, differs: found < 0 };
  });
}
