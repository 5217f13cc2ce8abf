import { type Content, html } from '../../../shared/documents/html';
import { BASE_STYLES } from './baseStyles';

interface Page {
  title: string;
  /** Shown in the link previews of chat apps. */
  description: string;
  body: Content;
  styles?: Content;
  /** Adds the "Open in Pourbook" button. */
  deepLink?: string;
}

export const buildDeepLink = (
  route: 'shares' | 'invites',
  token: string,
  publicUrl: string,
) => `pourbook://${route}/${token}?server=${encodeURIComponent(publicUrl)}`;

export const renderPage = ({
  title,
  description,
  body,
  styles,
  deepLink,
}: Page) =>
  html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <meta name="color-scheme" content="light dark" />
        <meta property="og:site_name" content="Pourbook" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <link rel="icon" href="data:," />
        <title>${title} · Pourbook</title>
        ${BASE_STYLES} ${styles}
      </head>
      <body>
        <header>Pourbook</header>
        <main>${body}</main>
        ${deepLink && html`<footer><a href="${deepLink}">Open in Pourbook</a></footer>`}
      </body>
    </html>`;
