import { shallow } from 'zustand/vanilla/shallow';

import type { Network, NetworkState, Socket } from '@/adapters/Network';

export type Transport = Pick<Network, 'fetch' | 'openSocket'>;

export interface FakeNetwork extends Network {
  /** The requests that left the device, in order. */
  requests: { method: string; url: string }[];
  /** The socket frames that left the device, in order. */
  sentFrames: string[];
  /** Blocks new connections to the internet and cuts open ones. Ollama stays reachable. */
  setAirplaneMode(isEnabled: boolean): void;
  setMetered(isMetered: boolean): void;
}

const ABNORMAL_CLOSURE_CODE = 1006;
/** Every development server is on loopback, so Ollama's routes represent the local network. */
const LOCAL_NETWORK_PATH = /\/api\/(version|tags|show|chat|generate|ps)$/;

function createClosedSocket(): Socket {
  return { onopen: null, onmessage: null, onerror: null, onclose: null, send() {}, close() {} };
}

function reportDisconnection(socket: Socket): void {
  socket.onerror?.();
  socket.onclose?.({ code: ABNORMAL_CLOSURE_CODE });
}

/** Wraps a real socket so that it records frames and fails when `linkSignal` aborts. */
function monitorSocket(inner: Socket, linkSignal: AbortSignal, sentFrames: string[]): Socket {
  const socket: Socket = {
    ...createClosedSocket(),
    send(data) {
      if (linkSignal.aborted) return;
      inner.send(data);
      sentFrames.push(data);
    },
    close: (code) => inner.close(code),
  };
  function closeConnections(): void {
    Object.assign(inner, { onopen: null, onmessage: null, onclose: null, onerror() {} });
    inner.close();
    reportDisconnection(socket);
  }
  inner.onopen = () => socket.onopen?.();
  inner.onmessage = (event) => socket.onmessage?.(event);
  inner.onerror = () => socket.onerror?.();
  inner.onclose = (event) => {
    linkSignal.removeEventListener('abort', closeConnections);
    socket.onclose?.(event);
  };
  linkSignal.addEventListener('abort', closeConnections);
  return socket;
}

/** Adds a controllable network state and a traffic log to real connections. */
export function createFakeNetwork(transport: Transport): FakeNetwork {
  const listeners = new Set<(state: NetworkState) => void>();
  const requests: FakeNetwork['requests'] = [];
  const sentFrames: string[] = [];
  let state: NetworkState = { isOnline: true, isMetered: false };
  let internetLink = new AbortController();

  function updateState(change: Partial<NetworkState>): void {
    const nextState = { ...state, ...change };
    if (shallow(state, nextState)) return;
    state = nextState;
    listeners.forEach((listener) => listener(state));
  }

  return {
    requests,
    sentFrames,
    async fetch(input, init) {
      const request = input instanceof Request ? input : null;
      const url = request?.url ?? String(input);
      const isLocal = LOCAL_NETWORK_PATH.test(new URL(url).pathname);
      if (!isLocal) internetLink.signal.throwIfAborted();
      requests.push({ method: init?.method ?? request?.method ?? 'GET', url });
      if (isLocal) return transport.fetch(input, init);

      const callerSignal = init?.signal ?? request?.signal;
      const signals = callerSignal ? [callerSignal, internetLink.signal] : [internetLink.signal];
      return transport.fetch(input, { ...init, signal: AbortSignal.any(signals) });
    },
    openSocket(url) {
      if (state.isOnline) {
        return monitorSocket(transport.openSocket(url), internetLink.signal, sentFrames);
      }
      const socket = createClosedSocket();
      void Promise.resolve().then(() => reportDisconnection(socket));
      return socket;
    },
    getState: async () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setAirplaneMode(isEnabled) {
      if (isEnabled) internetLink.abort(new TypeError('Network request failed: airplane mode'));
      else if (internetLink.signal.aborted) internetLink = new AbortController();
      updateState({ isOnline: !isEnabled });
    },
    setMetered: (isMetered) => updateState({ isMetered }),
  };
}
