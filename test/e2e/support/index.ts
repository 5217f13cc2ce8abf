export { openApp, restart } from './app';
export { printPdf, sharedDocument } from './documents';
export { expect, test } from './test';
