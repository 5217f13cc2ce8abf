import type { BarRecord } from '../../shared/records/types';
import { addRecords } from './addRecords';

declare global {
  interface Window {
    /** Lets tests and benchmarks fill the library before the app starts. */
    seedLibrary(recordsJson: string): Promise<number>;
  }
}

window.seedLibrary = recordsJson =>
  addRecords((): BarRecord[] => JSON.parse(recordsJson));
