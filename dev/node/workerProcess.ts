import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';

import { RpcSession, type RpcTransport } from 'capnweb';

import { RPC_OPTIONS } from '../rpcOptions';

export interface WorkerProcess<Api> {
  /** Starts the process on first use, and again after it has exited. */
  getApi(): Api;
  dispose(): void;
}

function createIpcTransport(peer: ChildProcess | NodeJS.Process): RpcTransport {
  const messages = on(peer, 'message', { close: ['disconnect'] });
  return {
    send: (message) =>
      new Promise((resolve, reject) => {
        peer.send?.(message, undefined, undefined, (error: Error | null) =>
          error ? reject(error) : resolve(),
        );
      }),
    async receive() {
      const { done, value } = await messages.next();
      if (done) throw new Error('The worker process exited');
      return value[0];
    },
  };
}

/** Runs a TypeScript module that calls `exposeWorkerApi` in a child process. */
export function createWorkerProcess<Api>(modulePath: string): WorkerProcess<Api> {
  let worker: { child: ChildProcess; api: Api } | null = null;
  return {
    getApi() {
      if (!worker?.child.connected) {
        const child = fork(modulePath, {
          execArgv: ['--import', 'tsx'],
          stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        });
        const session = new RpcSession(createIpcTransport(child), undefined, RPC_OPTIONS);
        worker = { child, api: session.getRemoteMain() as Api };
      }
      return worker.api;
    },
    dispose() {
      if (worker?.child.connected) worker.child.disconnect();
      worker = null;
    },
  };
}

/** Serves `api` to the parent process, and exits when the parent does. */
export function exposeWorkerApi(api: object): void {
  new RpcSession(createIpcTransport(process), api, RPC_OPTIONS);
  process.on('disconnect', () => process.exit());
}
