import type { LocalFile, ShareSheet } from '../../../services/device/types';
import { element } from '../dom';
import { showSystemDialog } from './systemDialog';

const PAPER_WIDTH = 794;

function showViewer(file: LocalFile, onClose: () => void) {
  const paper = element('iframe', {
    src: file.uri,
    title: file.name,
    width: String(PAPER_WIDTH),
  });
  paper.sandbox.add('allow-same-origin', 'allow-modals');
  const desk = element('section', {}, paper);
  const viewer = element('dialog', {
    className: 'viewer',
    ariaLabel: 'Shared document',
  });
  const close = element(
    'button',
    { className: 'pill', autofocus: true, onclick: () => viewer.close() },
    'Close',
  );
  const print = element(
    'button',
    { className: 'pill primary', onclick: () => paper.contentWindow?.print() },
    'Print / Save as PDF',
  );

  const fit = new ResizeObserver(() =>
    desk.style.setProperty(
      '--fit',
      String(Math.min(1, desk.clientWidth / PAPER_WIDTH)),
    ),
  );
  fit.observe(desk);
  viewer.onclose = () => {
    fit.disconnect();
    viewer.remove();
    onClose();
  };

  viewer.append(
    element('h2', {}, file.name),
    desk,
    element('footer', {}, close, print),
  );
  document.body.append(viewer);
  viewer.showModal();
}

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    if (file.mimeType === 'text/html') {
      await new Promise<void>(resolve => showViewer(file, resolve));
    } else {
      element('a', { href: file.uri, download: file.name }).click();
    }
  },
  shareLink: ({ url, title }) => showSystemDialog(title, url),
};
