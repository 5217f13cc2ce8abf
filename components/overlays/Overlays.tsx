import { type Host, topHost, useOverlays } from '../../stores/overlayStore';
import { PromptSheet } from './PromptSheet';
import { ToastBar } from './ToastBar';

/**
 * Draws the prompt and the toast that belong to one host. Each sheet is a host,
 * because a native modal covers everything that isn't inside it.
 */
export function Overlays({ host }: { host: Host }) {
  const prompt = useOverlays(state =>
    state.prompt?.host === host ? state.prompt : null,
  );
  const toast = useOverlays(state =>
    topHost(state) === host ? state.toast : null,
  );
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {prompt && <PromptSheet key={prompt.key} prompt={prompt} />}
    </>
  );
}
