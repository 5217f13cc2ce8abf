import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { safeFileName } from './fileName';
import { androidPrintOptions, iosPrintOptions } from './printOptions';
import type { PdfMaker } from './types';

const printOptions =
  Platform.OS === 'ios' ? iosPrintOptions : androidPrintOptions;

const printNow: PdfMaker['print'] = async ({ html, fileName, paper }) => {
  // Android would add random digits to a name given here, so the file is renamed afterwards.
  const { filePath } = await generatePDF(printOptions(html, paper));
  // The cache is the only private folder that Android's share sheet may read. A folder for each
  // export keeps a later one from replacing a file that a mail app has yet to send.
  const folder = `${BlobUtil.fs.dirs.CacheDir}/exports/${nanoid()}`;
  const name = safeFileName(fileName, 'pdf');
  await BlobUtil.fs.mkdir(folder);
  await BlobUtil.fs.mv(filePath, `${folder}/${name}`);
  return {
    uri: `file://${encodeURI(folder)}/${encodeURIComponent(name)}`,
    name,
    mimeType: 'application/pdf',
  };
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
