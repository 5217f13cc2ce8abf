import { type Host, topHost, useOverlays } from '../../stores/overlayStore';
import { PromptSheet } from './PromptSheet';
import { ToastBar } from './ToastBar';

interface Props {
  host: Host;
  /** Defaults to the height of the focused screen's footer. */
  toastClearance?: number;
}

/**
 * Draws the prompt and the toast that belong to one host. Each sheet is a host,
 * because a native modal covers everything that isn't inside it.
 */
export function Overlays({ host, toastClearance }: Props) {
  const prompt = useOverlays(state =>
    state.prompt?.host === host ? state.prompt : null,
  );
  const toast = useOverlays(state =>
    topHost(state) === host ? state.toast : null,
  );
  const clearance = useOverlays(state => toastClearance ?? state.footerHeight);
  return (
    <>
      {toast && <ToastBar toast={toast} clearance={clearance} />}
      {prompt && <PromptSheet key={prompt.key} prompt={prompt} />}
    </>
  );
}
