import { safeFileName } from '../../../services/device/fileName';
import type { PdfMaker } from '../../../services/device/types';
import { element } from '../dom';
import { FONT_FACES } from '../fonts';

/** A browser makes a PDF only in its print dialog, so the file is the page, ready to print. */
export const pdf: PdfMaker = {
  async print({ html, fileName, paper }) {
    const page = new DOMParser().parseFromString(html, 'text/html');
    page.head.prepend(
      element('style', {}, `${FONT_FACES}\n@page { size: ${paper}; }`),
    );
    const blob = new Blob(['<!doctype html>', page.documentElement.outerHTML], {
      type: 'text/html;charset=utf-8',
    });
    return {
      uri: URL.createObjectURL(blob),
      name: safeFileName(fileName, 'pdf'),
      mimeType: 'text/html',
    };
  },
};
