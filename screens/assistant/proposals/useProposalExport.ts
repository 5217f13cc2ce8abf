import { useExport } from '../../../hooks/useExport';
import type { ExportSource } from '../../../shared/assistant/exportSource';
import type { PrintContext } from '../../../shared/documents/document';
import { prepSheet } from '../../../shared/documents/prepSheet';
import { buildRecipeBook } from '../../../shared/documents/recipeBook';
import { specSheet } from '../../../shared/documents/specSheet';

function buildDocument(source: ExportSource, context: PrintContext) {
  switch (source.document) {
    case 'specSheet':
      return specSheet(source.recipe, context);
    case 'prepSheet':
      return prepSheet(source.prep, source.targetMl, context);
    case 'recipeBook':
      return buildRecipeBook(source, context);
  }
}

export function useProposalExport() {
  const { exportPdf, exporting } = useExport();
  const exportDocument = (source: ExportSource) =>
    exportPdf(context =>
      buildDocument(source, { ...context, withCosts: false }),
    );
  return { exportDocument, isExporting: exporting };
}
