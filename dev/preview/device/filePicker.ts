import type { FilePicker } from '../../../services/device/types';
import { chooseFile } from './chooseFile';

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size === 0) {
      return { status: 'empty' };
    }
    if (file.size > maxBytes) {
      return { status: 'too-large' };
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', file: { name: file.name, bytes } };
  },
};
