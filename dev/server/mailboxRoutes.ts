import type { Connect, Plugin } from 'vite';
import type { Mailbox } from './mailbox';

/** Serves `/mailbox/messages` to the preview's panel, and `/mailbox/code?to=` to tests. */
export function mailboxRoutes(mailbox: Mailbox): Plugin {
  function addRoutes({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/mailbox/messages', (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(mailbox.messages));
    });
    middlewares.use('/mailbox/code', (request, response, fail) => {
      const { searchParams } = new URL(request.url ?? '', 'http://localhost');
      mailbox
        .codeFor(searchParams.get('to') ?? '')
        .then(code => response.end(code), fail);
    });
  }
  return {
    name: 'mailbox',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
