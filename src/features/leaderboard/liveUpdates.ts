const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveUpdateOptions {
  apiUrl: string;
  sessionToken: string;
  /** Called when the rankings may have changed. */
  onChange: () => void;
  onUnauthorized: () => void;
}

/** Keeps the leaderboard's WebSocket open; returns the function that closes it. */
export function subscribeToLiveUpdates(options: LiveUpdateOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/leaderboard/live`;
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(url);
    // The token goes in a message, since proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token: options.sessionToken }));
    socket.onmessage = () => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      options.onChange();
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) return options.onUnauthorized();
      // On a network that blocks WebSockets, each failed attempt is a poll.
      options.onChange();
      timer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(timer);
    socket.onclose = null;
    socket.onmessage = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
