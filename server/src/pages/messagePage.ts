import { html } from '../../../shared/documents/html';
import { GLASS_CANVAS, GLASSES } from '../../../shared/drawing/glasses';
import { renderPage } from './layout';

interface MessagePage {
  title: string;
  message: string;
  deepLink?: string;
}

const VIEW_BOX = `0 0 ${GLASS_CANVAS} ${GLASS_CANVAS}`;

/** Its glass is empty when there is nothing to open. */
export const renderMessagePage = ({ title, message, deepLink }: MessagePage) =>
  renderPage({
    title,
    description: message,
    deepLink,
    body: html`<div class="message">
      <svg class="glass" viewBox="${VIEW_BOX}" aria-hidden="true">
        ${deepLink && html`<path class="liquid" d="${GLASSES.coupe.liquid}" />`}
        <path d="${GLASSES.coupe.outline}" stroke="currentColor" />
      </svg>
      <h1>${title}</h1>
      <p>${message}</p>
    </div>`,
  });
