const PATIENCE_MS = 15_000;

/** The server gave no answer, so the same call may be worth another try. */
export class ConnectionError extends Error {}

export type Outgoing = {
  method: string;
  headers: Record<string, string>;
  body?: string | FormData;
};

const unreachable = () =>
  new ConnectionError("The server can't be reached. Check your connection.");

/**
 * One request and its JSON reply. React Native's fetch settles in a timer, and Android stops timers
 * in the background, where the periodic check runs. XMLHttpRequest needs none.
 */
export const exchange = (url: string, {method, headers, body}: Outgoing) =>
  new Promise<{ok: boolean; body: unknown}>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = PATIENCE_MS;
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );

    request.onerror = () => reject(unreachable());
    request.ontimeout = () =>
      reject(new ConnectionError('The server is taking too long.'));
    request.onload = () => {
      const {status, responseText} = request;
      try {
        resolve({
          ok: status < 300,
          body: status === 204 ? undefined : JSON.parse(responseText),
        });
      } catch {
        // What is not JSON came from something in between, such as a proxy or a Wi-Fi sign-in page.
        reject(unreachable());
      }
    };
    request.send(body);
  });
