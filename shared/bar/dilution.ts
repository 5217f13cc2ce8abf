import { LIMITS } from '../records/limits';
import { type Numeric, decimal, round } from './decimal';

/** Dilution as a curve over the starting ABV, from Dave Arnold's Liquid Intelligence. */
const CURVES = [
  { technique: 'Built', squared: 0, linear: 0, constant: 0.24 },
  { technique: 'Stirred', squared: -1.21, linear: 1.246, constant: 0.145 },
  { technique: 'Shaken', squared: -1.567, linear: 1.742, constant: 0.203 },
] as const;

export interface DilutionSuggestion {
  technique: (typeof CURVES)[number]['technique'];
  /** A whole percentage, as a recipe stores it. */
  dilutionPct: string;
}

export function suggestDilutions(
  undilutedAbv: Numeric | null,
): DilutionSuggestion[] {
  const a = decimal(undilutedAbv ?? 0).div(100);
  return CURVES.map(({ technique, squared, linear, constant }) => {
    const pct = round(
      a.times(squared).plus(linear).times(a).plus(constant).times(100),
    );
    return {
      technique,
      dilutionPct: pct.clampedTo(0, LIMITS.dilutionPct).toFixed(),
    };
  });
}
