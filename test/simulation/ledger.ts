const FIELDS = ['name', 'glass', 'deleted'];

/** Each value that the simulation edits, by the path of its stamp. */
const valuesOf = recipe =>
  new Map([
    ...FIELDS.map(field => [field, recipe[field]]),
    ...recipe.lines.map(line => [`lines.${line.id}.measure`, line.amount]),
  ]);

/**
 * Remembers every saved edit, and says without the merge code what must survive. Every value
 * is written once only, so a value that is still there names the edit that won.
 */
export function createLedger() {
  const writes = new Map();
  const removedLines = new Set();

  return {
    note({ before, after }, stamp) {
      const was = before ? valuesOf(before) : new Map();
      const now = valuesOf(after);
      for (const [path, value] of now) {
        const key = `${after.id} ${path}`;
        if (was.get(path) !== value) {
          const unseen = (writes.get(key) ?? []).filter(
            write => write.value !== was.get(path),
          );
          writes.set(key, [...unseen, { value, stamp }]);
        }
      }
      [...was.keys()]
        .filter(path => !now.has(path))
        .forEach(path => removedLines.add(`${after.id} ${path}`));
    },

    /** With right clocks the latest edit wins. With wrong ones, any may that nobody saw and replaced. */
    check(library, clocksAreRight) {
      for (const [key, contenders] of writes) {
        const [id, path] = key.split(' ');
        const latest = contenders.reduce((a, b) => (a.stamp > b.stamp ? a : b));
        const winners = (clocksAreRight ? [latest] : contenders).map(
          write => write.value,
        );
        expect(removedLines.has(key) ? [undefined] : winners).toContain(
          valuesOf(library.recipe.get(id)).get(path),
        );
      }
    },
  };
}
