import type { KeepAwake } from '../../../services/device/types';

/** The preview does not change the computer's screen timeout. */
export const keepAwake: KeepAwake = {
  activate() {},
  deactivate() {},
};
