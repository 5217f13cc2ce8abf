import { useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import type { Printable, PrintContext } from '../shared/documents/document';
import { paperFor } from '../shared/documents/paper';
import { messageOf, showToast } from '../stores/overlayStore';
import { useCosting } from './useCosting';
import { useFormat } from './useFormat';

/** Builds a document, prints it to a PDF and hands that to the share sheet. */
export function useExport() {
  const { pdf, shareSheet, locale } = useDevice();
  const costing = useCosting();
  const format = useFormat();
  const [exporting, setExporting] = useState(false);

  async function exportPdf(build: (context: PrintContext) => Printable) {
    setExporting(true);
    try {
      const { title, html } = build({ costing, format, printedOn: new Date() });
      const file = await pdf.print({
        html,
        fileName: title,
        paper: paperFor(locale.region),
      });
      await shareSheet.shareFile(file);
    } catch (error) {
      showToast({
        message: `The export failed. ${messageOf(error)}`,
        failed: true,
      });
    } finally {
      setExporting(false);
    }
  }

  return { exportPdf, exporting };
}
