import { useDevice } from '../contexts/DeviceContext';
import type { PickedFile } from '../services/device/types';
import { IMPORT_LIMITS } from '../shared/parsing/importLimits';

const BYTES_PER_MB = 1024 * 1024;

/** All fields are absent when the user cancelled. */
interface PickOutcome {
  file?: PickedFile;
  errorMessage?: string;
  isTooLarge?: boolean;
}

export function usePickFile(maxBytes: number = IMPORT_LIMITS.fileBytes) {
  const { filePicker } = useDevice();
  return async (): Promise<PickOutcome> => {
    const result = await filePicker.pickFile(maxBytes);
    switch (result.status) {
      case 'picked':
        return { file: result.file };
      case 'cancelled':
        return {};
      case 'empty':
        return { errorMessage: 'That file is empty. Choose another.' };
      case 'too-large':
        return {
          isTooLarge: true,
          errorMessage: `That file is over ${maxBytes / BYTES_PER_MB} MB, the most that Pourbook reads.`,
        };
      case 'unreadable':
        return {
          errorMessage:
            'That file couldn’t be opened. If it is in cloud storage, download it to this phone first.',
        };
    }
  };
}
