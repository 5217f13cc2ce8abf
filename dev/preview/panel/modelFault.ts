import { find } from '../dom';

const FAULT_PATH = '/model/fault';

/** The control stays disabled in a built preview, which has no `FAULT_PATH`. */
export async function connectModelFault() {
  const select = find<HTMLSelectElement>('#model-fault');
  const response = await fetch(FAULT_PATH).catch(() => null);
  if (response?.ok) {
    select.value = await response.text();
    select.onchange = () =>
      fetch(FAULT_PATH, { method: 'PUT', body: select.value });
    select.disabled = false;
  }
}
