const PLAIN = /^[ -~]*$/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode doesn't decompose, and the curly apostrophes that phones type. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  þ: 'th',
  ı: 'i',
  '’': "'",
  '‘': "'",
};
const SPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/** Lower case without accents, for searching and sorting. Other scripts keep their letters. */
export function fold(text: string): string {
  if (PLAIN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SPELLED, letter => SPELLINGS[letter] ?? letter);
}

interface Named {
  name: string;
}

const foldedNames = new WeakMap<Named, string>();

export function foldedName(record: Named): string {
  let folded = foldedNames.get(record);
  if (folded === undefined) {
    folded = fold(record.name);
    foldedNames.set(record, folded);
  }
  return folded;
}

const sortedTables = new WeakMap<object, readonly Named[]>();

/** A table's records that aren't deleted, from A to Z. The same table gives the same array. */
export function liveByName<R extends Named & { deleted: boolean }>(
  table: ReadonlyMap<string, R>,
): readonly R[] {
  let sorted = sortedTables.get(table);
  if (!sorted) {
    sorted = [...table.values()]
      .filter(record => !record.deleted)
      .map(record => ({ record, key: foldedName(record) }))
      .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
      .map(item => item.record);
    sortedTables.set(table, sorted);
  }
  return sorted as readonly R[];
}
