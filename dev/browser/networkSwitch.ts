import { EMULATOR_PORTS } from '../emulators';

/** A request for an unregistered blob fails with a network error and opens no connection. */
const UNREACHABLE_URL = 'blob:offline';

export interface NetworkSwitch {
  setOnline(isOnline: boolean): void;
}

function isEmulatorUrl(url: string | URL): boolean {
  const { port } = new URL(url, location.href);
  return Object.values(EMULATOR_PORTS).includes(Number(port));
}

/**
 * Wraps `fetch` and `XMLHttpRequest`, which the Firebase SDK both uses. While offline, new and open
 * requests to the emulators fail. Metro stays reachable.
 */
export function installNetworkSwitch(): NetworkSwitch {
  const originalFetch = window.fetch.bind(window);
  let connection = new AbortController();

  window.fetch = (input, init) => {
    if (!isEmulatorUrl(input instanceof Request ? input.url : input))
      return originalFetch(input, init);
    const request = new Request(input, init);
    return originalFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      if (!isEmulatorUrl(url)) {
        super.open(method, url);
        return;
      }

      const { signal } = connection;
      const abortRequest = () => this.abort();
      signal.addEventListener('abort', abortRequest);
      this.addEventListener('loadend', () => signal.removeEventListener('abort', abortRequest));
      super.open(method, signal.aborted ? UNREACHABLE_URL : url);
    }
  };

  return {
    setOnline(isOnline) {
      if (!isOnline) connection.abort(new TypeError('Failed to fetch'));
      else if (connection.signal.aborted) connection = new AbortController();
    },
  };
}
