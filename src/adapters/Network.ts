export interface NetworkState {
  /** Whether the internet is reachable. The local network may work without it. */
  isOnline: boolean;
  isMetered: boolean;
}

/** The subset of the WebSocket API that phones, browsers and `ws` share. */
export interface Socket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: unknown }) => void) | null;
  onerror: (() => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send(data: string): void;
  close(code?: number): void;
}

export interface Network {
  /** A fetch whose response body streams. */
  fetch: typeof fetch;
  openSocket(url: string): Socket;
  getState(): Promise<NetworkState>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
