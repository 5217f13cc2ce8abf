import type { IncomingLinks } from '../../../services/device/types';

/** Reads and clears the URL fragment, as in `app.html#pourbook://shares/…`. */
function consumeFragment() {
  const url = location.hash.slice(1);
  history.replaceState(null, '', location.pathname + location.search);
  return url || null;
}

export const incomingLinks: IncomingLinks = {
  getInitialUrl: async () => consumeFragment(),
  subscribe(listener) {
    const handleHashChange = () => {
      const url = consumeFragment();
      if (url) {
        listener(url);
      }
    };
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};
