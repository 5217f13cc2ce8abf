/**
 * Everything that the roots lead to, once each, and each after what it leads to.
 * It keeps its own stack, so no depth overflows it and no loop hangs it.
 */
export function deepestFirst<Node extends object | string>(
  roots: Iterable<Node>,
  leadsTo: (node: Node) => readonly Node[],
  seen = new Set<Node>(),
): Node[] {
  const ordered: Node[] = [];
  const pending = [...roots].map(node => ({ node, opened: false }));
  for (let step = pending.pop(); step; step = pending.pop()) {
    const { node, opened } = step;
    if (opened) {
      ordered.push(node);
    } else if (!seen.has(node)) {
      seen.add(node);
      pending.push({ node, opened: true });
      leadsTo(node).forEach(next =>
        pending.push({ node: next, opened: false }),
      );
    }
  }
  return ordered;
}
