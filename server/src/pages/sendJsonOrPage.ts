import type { Response } from 'express';
import type { Markup } from '../../../shared/documents/html';

/** Replaces helmet's default, whose `upgrade-insecure-requests` breaks fonts and forms over plain http. */
const PAGE_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "font-src 'self'",
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Sends the page if the request's `Accept` header prefers HTML, and `body` as JSON otherwise. */
export function sendJsonOrPage(
  response: Response,
  body: object,
  renderPage: () => Markup,
) {
  response.vary('Accept').set('X-Robots-Tag', 'noindex, nofollow');
  if (response.req.accepts('json', 'html') === 'html') {
    response
      .set('Content-Security-Policy', PAGE_POLICY)
      .send(renderPage().toString());
  } else {
    response.json(body);
  }
}
