export { convertRows } from './conversion';
export { mergeOverrides, suggestMapping } from './mapping';
export { readPriceList } from './readPriceList';
export { readSheets } from './sheets';
export { detectTable } from './table';
export * from './types';
