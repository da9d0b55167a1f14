import http from 'node:http';
import https from 'node:https';
import type { OnReadOpts } from 'node:net';

// Below the 5 s after which uvicorn (vLLM) and Node close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 4000;
const readBuffer = Buffer.allocUnsafe(64 * 1024);

export interface UpstreamAgents {
  http: http.Agent;
  https: https.Agent;
}

/**
 * An ordinary paused socket keeps reading into its own buffer, with one system call per packet.
 * A socket with `onread` stops reading, which `ReadPacer` depends on. It does not emit `data`
 * by itself.
 */
function enableOnRead<Agent extends http.Agent>(agent: Agent): Agent {
  const createConnection = agent.createConnection.bind(agent);
  agent.createConnection = (options) => {
    const onread: OnReadOpts = {
      buffer: readBuffer,
      callback(byteCount) {
        socket?.emit('data', Buffer.from(readBuffer.subarray(0, byteCount)));
        return true;
      },
    };
    const connectOptions = { ...options, onread };
    const socket = createConnection(connectOptions);
    return socket;
  };
  return agent;
}

/** Creates the connection pools for upstream requests. Each caller sets its own deadline. */
export function createUpstreamAgents(): UpstreamAgents {
  const options = { keepAlive: true, timeout: KEEP_ALIVE_TIMEOUT_MS };
  return {
    http: enableOnRead(new http.Agent(options)),
    https: enableOnRead(new https.Agent(options)),
  };
}
