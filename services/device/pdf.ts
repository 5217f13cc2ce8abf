import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { exportedFile } from './exportedFile';
import { safeFileName } from './fileName';
import { androidPrintOptions, iosPrintOptions } from './printOptions';
import type { PdfMaker } from './types';

const printOptions =
  Platform.OS === 'ios' ? iosPrintOptions : androidPrintOptions;

const printNow: PdfMaker['print'] = async ({ html, fileName, paper }) => {
  // Android would add random digits to a name given here, so the file is renamed afterwards.
  const { filePath } = await generatePDF(printOptions(html, paper));
  return exportedFile(
    { name: safeFileName(fileName, 'pdf'), mimeType: 'application/pdf' },
    path => BlobUtil.fs.mv(filePath, path),
  );
};

let lastJob: Promise<unknown> = Promise.resolve();

export const pdf: PdfMaker = {
  // The library has one web view: Android refuses a second job, and iOS drops the first.
  print(document) {
    const start = () => printNow(document);
    const job = lastJob.then(start, start);
    lastJob = job;
    return job;
  },
};
