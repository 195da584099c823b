import { PHOTO_LIBRARY_URL } from '@/dev/browser/previewSettings';
import type { PhoneStore } from '@/dev/fakes/phoneState';

/** The bundle and the photo library stand for files on the phone, which need no connection. */
function isRemoteUrl(url: string | URL): boolean {
  const { host } = new URL(url, location.href);
  return !['', location.host, new URL(PHOTO_LIBRARY_URL).host].includes(host);
}

/** Follows the browser's offline state, and cuts requests and WebSockets while `store` is offline. */
export function simulateNetwork(store: PhoneStore): void {
  window.addEventListener('offline', () => store.setState({ network: 'offline' }));
  window.addEventListener('online', () => store.setState({ network: 'wifi' }));

  function isBlocked(url: string | URL): boolean {
    return store.getState().network === 'offline' && isRemoteUrl(url);
  }

  const browserFetch = window.fetch;
  window.fetch = (input, options) =>
    isBlocked(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(input, options);

  window.WebSocket = class extends window.WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfBlocked = (): void => {
        if (isBlocked(url)) this.close();
      };
      this.addEventListener('close', store.subscribe(closeIfBlocked));
      closeIfBlocked();
    }
  };
}
