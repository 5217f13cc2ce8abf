import { element } from '../dom';

/** Stands in for a screen of the operating system. Resolves when it closes. */
export function showSystemDialog(title: string, text: string) {
  const dialog = element('dialog', { className: 'viewer', ariaLabel: title });
  const closeButton = element(
    'button',
    { className: 'pill', autofocus: true, onclick: () => dialog.close() },
    'Close',
  );
  const paragraph = element('p', {}, text);
  paragraph.style.cssText = 'flex: 1; padding: 0 16px; overflow-wrap: anywhere';
  dialog.append(
    element('h2', {}, title),
    paragraph,
    element('footer', {}, closeButton),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise<void>(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
