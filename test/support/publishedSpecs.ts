import type { PublishedSpec } from '../../shared/api/variations';

export const BOULEVARDIER_SPEC: PublishedSpec = {
  id: 'boulevardier',
  title: 'Boulevardier',
  sourceTitle: 'Example bar book',
  sourceUrl: 'https://example.com/boulevardier',
  family: 'Negroni',
  glass: 'Coupe',
  technique: 'Stirred',
  dilutionPct: 25,
  lines: [
    { name: 'Bourbon', amount: 45, unit: 'ml', abv: 45 },
    { name: 'Campari', amount: 30, unit: 'ml', abv: 25 },
    { name: 'Sweet vermouth', amount: 30, unit: 'ml', abv: 16 },
  ],
};
