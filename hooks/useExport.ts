import { useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import type { LocalFile } from '../services/device/types';
import { waitForPaint } from '../services/waitForPaint';
import type { Printable, PrintContext } from '../shared/documents/document';
import { paperFor } from '../shared/documents/paper';
import type { Spreadsheet } from '../shared/documents/spreadsheet';
import { messageOf } from '../shared/api/failure';
import { showToast } from '../stores/overlayStore';
import { useCosting } from './useCosting';
import { useFormat } from './useFormat';

const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Builds a document, makes a PDF or a spreadsheet of it and hands that to the share sheet. `teamId` selects the currency. */
export function useExport(teamId?: string | null) {
  const { pdf, files, shareSheet, locale } = useDevice();
  const costing = useCosting(teamId);
  const format = useFormat();
  const [exporting, setExporting] = useState(false);

  /** Resolves to false if the export failed. */
  async function exportFile(
    make: (context: PrintContext) => Promise<LocalFile>,
  ) {
    setExporting(true);
    try {
      // Building a long book holds the thread, so the busy state is drawn first.
      await waitForPaint();
      const file = await make({ costing, format, printedOn: new Date() });
      await shareSheet.shareFile(file);
      return true;
    } catch (error) {
      showToast({
        message: `The export failed. ${messageOf(error)}`,
        failed: true,
      });
      return false;
    } finally {
      setExporting(false);
    }
  }

  const exportPdf = (build: (context: PrintContext) => Printable) =>
    exportFile(context => {
      const { title, html } = build(context);
      return pdf.print({
        html,
        fileName: title,
        paper: paperFor(locale.region),
      });
    });

  const exportSheet = (build: (context: PrintContext) => Spreadsheet) =>
    exportFile(async context => {
      const spreadsheet = build(context);
      const { workbookBytes } = await import('../shared/documents/workbook');
      return files.write({
        fileName: `${spreadsheet.title}.xlsx`,
        mimeType: XLSX_TYPE,
        bytes: workbookBytes(spreadsheet),
      });
    });

  return { exportPdf, exportSheet, exporting };
}
