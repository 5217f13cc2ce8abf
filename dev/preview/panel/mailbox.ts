import type { Message } from '../../server/mailbox';
import { element, find } from '../dom';

const POLL_MS = 1_000;

const card = ({ to, subject, text, code }: Message) =>
  element(
    'details',
    {},
    element(
      'summary',
      {},
      element('span', {}, subject, element('small', {}, to)),
      element('code', {}, code ?? ''),
    ),
    element('p', {}, text),
  );

/** Shows what the API has mailed, newest first, for as long as the page is open. */
export function showMailbox() {
  const list = find('#messages');
  let shown = '[]';

  async function refresh() {
    const reply = await fetch('/mailbox/messages');
    const json = await reply.text();
    if (reply.ok && json !== shown) {
      shown = json;
      const messages: Message[] = JSON.parse(json);
      list.replaceChildren(...messages.reverse().map(card));
      list.firstElementChild?.scrollIntoView({ block: 'nearest' });
    }
  }

  // A failure is the dev server restarting, so it just asks again.
  const again = () => setTimeout(poll, POLL_MS);
  const poll = () => refresh().then(again, again);
  poll();
}
