import type { ValidProposal } from '../../../../shared/assistant/checkProposal';
import type { ExportSource } from '../../../../shared/assistant/exportSource';
import type { ProposalKind } from '../../../../shared/assistant/proposals';
import type { Format } from '../../../../shared/bar/format';
import { dotted } from '../../../../shared/documents/wording';
import { summarizeEvent } from './eventSummary';
import {
  summarizeList,
  summarizeListAddition,
  summarizeMenuPrices,
} from './listSummaries';
import { summarizeRecipeChange } from './recipeChangeSummary';
import { summarizePrep, summarizeRecipe } from './specSummaries';
import type { ProposalSummary, SummaryContext } from './summary';

function summarizeExport(source: ExportSource, format: Format) {
  const createSummary = (name: string, detail?: string): ProposalSummary => ({
    name,
    subtitle: dotted(detail, 'A PDF with no costs'),
    rows: [],
  });
  switch (source.document) {
    case 'specSheet':
      return createSummary(source.recipe.name);
    case 'prepSheet':
      return createSummary(source.prep.name, format.volume(source.targetMl));
    case 'recipeBook':
      return createSummary(
        source.title,
        format.count(source.recipes.length, 'recipe'),
      );
  }
}

export function summarizeProposal(
  kind: ProposalKind,
  { target, exportSource }: ValidProposal,
  context: SummaryContext,
): ProposalSummary | undefined {
  if (!target) {
    return exportSource && summarizeExport(exportSource, context.format);
  }
  const { before, after } = target;
  switch (after.entity) {
    case 'recipe':
      return kind === 'recipeChange' && before?.entity === 'recipe'
        ? summarizeRecipeChange(before, after, context)
        : summarizeRecipe(after, context);
    case 'list':
      if (kind === 'menuPrices' && before?.entity === 'list') {
        return summarizeMenuPrices(before, after, context);
      }
      return kind === 'listAddition' && before?.entity === 'list'
        ? summarizeListAddition(before, after, context)
        : summarizeList(after, context);
    case 'prep':
      return summarizePrep(after, context);
    case 'event':
      return summarizeEvent(after, context);
    case 'product':
      return undefined;
  }
}
