import { element } from '../dom';

/** Opens the browser's file chooser. Resolves to undefined when it is cancelled. */
export const chooseFile = (accept = '') =>
  new Promise<File | undefined>(resolve => {
    const input = element('input', { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
