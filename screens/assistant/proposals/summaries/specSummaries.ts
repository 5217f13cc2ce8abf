import {
  type LineFigures,
  prepFigures,
  recipeFigures,
} from '../../../../shared/bar/figures';
import type { Format } from '../../../../shared/bar/format';
import type { Cost } from '../../../../shared/bar/money';
import type { Strength } from '../../../../shared/bar/strength';
import { prepSubtitle } from '../../../../shared/documents/prepWording';
import {
  allergenNote,
  dotted,
  lineCost,
} from '../../../../shared/documents/wording';
import type { Allergen } from '../../../../shared/records/enums';
import type { Prep, Recipe } from '../../../../shared/records/types';
import {
  type ProposalSummary,
  type ReviewSection,
  type SummaryContext,
  type SummaryRow,
  getRecordCosting,
} from './summary';

export function describeStrength(strength: Strength, format: Format) {
  if (strength.alcoholFree) {
    return strength.trace
      ? `Alcohol-free (${format.abv(strength)})`
      : 'Alcohol-free';
  }
  return strength.abv ? `${format.abv(strength)} ABV` : 'ABV unknown';
}

function describeLineSource({ line }: LineFigures) {
  if (line.freeText) {
    return 'Free text, not in Pantry';
  }
  return line.prepId ? 'House prep' : 'Pantry';
}

export const buildLineRow = (
  figures: LineFigures,
  format: Format,
): SummaryRow => ({
  label: figures.name,
  detail: dotted(
    describeLineSource(figures),
    figures.strength.abv?.gt(0) && format.abv(figures.strength),
    figures.line.atService && 'Add at service',
  ),
  after: format.amount(figures.line),
});

export const buildStrengthRow = (
  strength: Strength,
  format: Format,
): SummaryRow => ({
  label: 'ABV',
  detail: dotted(
    strength.alcoholFree && 'Alcohol-free',
    strength.incomplete && 'Not every strength is known',
  ),
  after: format.abv(strength),
});

export const buildCostRow = (
  label: string,
  cost: Cost,
  format: Format,
): SummaryRow => ({
  label,
  detail: dotted(
    cost.incomplete && 'Not every ingredient is priced',
    cost.estimate && 'Estimate',
  ),
  after: lineCost(cost, format),
});

const buildTextRows = (
  fields: Record<string, string>,
  allergens: readonly Allergen[],
): SummaryRow[] =>
  Object.entries({ ...fields, Allergens: allergenNote(allergens) })
    .filter(([, text]) => text.trim() !== '')
    .map(([label, after]) => ({ label, after, isText: true }));

function buildRecipeRows(recipe: Recipe, context: SummaryContext) {
  const { format } = context;
  const costing = getRecordCosting(recipe, context);
  const { lines, strength, costPerServe, allergens } = recipeFigures(
    recipe,
    costing,
  );
  const totals = [buildStrengthRow(strength, format)];
  if (costing.canSeeCosts) {
    totals.push(buildCostRow('Cost per serve', costPerServe, format));
  }
  return {
    rows: lines.map(line => buildLineRow(line, format)),
    totals,
    allergens,
  };
}

export function buildRecipeSection(
  recipe: Recipe,
  context: SummaryContext,
): ReviewSection {
  const { format } = context;
  const { rows, totals, allergens } = buildRecipeRows(recipe, context);
  const fields = {
    Method: recipe.method,
    Glass: recipe.glass,
    Garnish: recipe.garnish,
    Tags: recipe.tags.join(', '),
  };
  return {
    title: recipe.name,
    note: dotted(
      format.count(recipe.serves, 'serve'),
      `${format.percent(recipe.dilutionPct)} dilution`,
    ),
    rows: [...rows, ...totals, ...buildTextRows(fields, allergens)],
  };
}

export function summarizeRecipe(
  recipe: Recipe,
  context: SummaryContext,
): ProposalSummary {
  const { rows, totals } = buildRecipeRows(recipe, context);
  return {
    name: recipe.name,
    subtitle: dotted(recipe.glass, recipe.garnish),
    rows,
    totals,
    buildSections: () => [buildRecipeSection(recipe, context)],
  };
}

export function summarizePrep(
  prep: Prep,
  context: SummaryContext,
): ProposalSummary {
  const { format } = context;
  const costing = getRecordCosting(prep, context);
  const { lines, strength, costPerLitre, allergens } = prepFigures(
    prep,
    costing,
  );
  const subtitle = prepSubtitle(prep, format);
  const rows = lines.map(line => buildLineRow(line, format));
  const totals = [
    {
      label: 'Yield',
      detail: `In ${format.size(prep.containerMl, 'ml')} containers`,
      after: format.volume(prep.yieldMl),
    },
    buildStrengthRow(strength, format),
  ];
  if (costing.canSeeCosts) {
    totals.push(buildCostRow('Cost per litre', costPerLitre, format));
  }
  const textRows = buildTextRows({ Method: prep.method }, allergens);
  return {
    name: prep.name,
    subtitle,
    rows,
    totals,
    buildSections: () => [
      {
        title: prep.name,
        note: subtitle,
        rows: [...rows, ...totals, ...textRows],
      },
    ],
  };
}
