import { fold } from '../records/names';
import { type Decimal, round, sum } from './decimal';
import type { PrepFigures } from './figures';
import { amountOf } from './units';

/** The ml that a gram adds once dissolved. Other solids are taken to be strained out. */
const DISSOLVING = [
  { named: /\b(sugar|demerara|muscovado)$/, mlPerGram: '0.62' },
  { named: /\b(honey|agave( syrup| nectar)?)$/, mlPerGram: '0.7' },
  { named: /\bwater$/, mlPerGram: '1' },
  { named: /\bjuice$/, mlPerGram: '0.96' },
];

/** A starting point until the yield has been measured; null with nothing liquid to go on. */
export function suggestedYield({ lines, ml }: PrepFigures): Decimal | null {
  const dissolved = lines.flatMap(({ line, name }) => {
    const kind =
      line.unit === 'g' &&
      DISSOLVING.find(({ named }) => named.test(fold(name)));
    return kind ? [amountOf(line).times(kind.mlPerGram)] : [];
  });
  const total = dissolved.length > 0 ? round(sum([ml, ...dissolved])) : ml;
  return total.gt(0) ? total : null;
}
