import { fork, type ChildProcess } from 'node:child_process';

import { RpcSession, type RpcTransport } from 'capnweb';

import { RPC_OPTIONS } from '../rpcOptions';
import { createRpcTransport } from './createRpcTransport';

export interface WorkerProcess<Api> {
  /** Starts the process on first use, and again after it has exited. */
  getApi(): Api;
  dispose(): void;
}

function createIpcTransport(peer: ChildProcess | NodeJS.Process): RpcTransport {
  return createRpcTransport(peer, 'disconnect', (message, callback) =>
    peer.send?.(message, undefined, undefined, callback),
  );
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
