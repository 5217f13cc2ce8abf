import { useEffect } from 'react';
import type { IncomingLinks } from '../services/device/types';
import { parseLink } from '../shared/parsing/links';
import { useLinkStore } from '../stores/linkStore';
import { showFailure, showToast } from '../stores/overlayStore';

function queueUrl(url: string | null) {
  if (url === null) {
    return;
  }
  const incomingLink = parseLink(url);
  if (incomingLink) {
    useLinkStore.setState({ incomingLink });
  } else {
    showToast({
      message: 'Pourbook can’t open that link. Ask for it to be sent again.',
      failed: true,
    });
  }
}

/** Queues deep links for `useLinkNavigation`. Call it above `AccountScope`, so that the launch URL is read once. */
export function useIncomingLinks(incomingLinks: IncomingLinks) {
  useEffect(() => {
    incomingLinks.getInitialUrl().then(queueUrl, showFailure);
    return incomingLinks.subscribe(queueUrl);
  }, [incomingLinks]);
}
