import { execFileSync, type ChildProcess } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import which from 'which';
import { prepareDatabase } from '../../dev/prepare-database.js';
import {
  createTemporaryDirectory,
  findFreePort,
  startProcess,
  stopProcess,
} from '../support/processes.js';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const NOBODY_ID = 65_534;

export interface PostgresCluster {
  databaseUrl: string;
  startCluster(): Promise<void>;
  /** Exits without a checkpoint, so the next start runs crash recovery. */
  crashCluster(): Promise<void>;
}

/** Debian keeps the server programs off PATH. */
function findProgram(name: string): string {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = versions.map((version) => join(DEBIAN_DIRECTORY, version, 'bin'));
  return which.sync(name, { path: [process.env.PATH, ...directories].join(':') });
}

/** Starts a PostgreSQL cluster of the test's own, with a migrated database. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const directory = createTemporaryDirectory();
  const port = String(await findFreePort());
  const databaseUrl = `postgresql://satchel@127.0.0.1:${port}/postgres`;

  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(directory, NOBODY_ID, NOBODY_ID);
  const options = { cwd: directory, ...(isRoot && { uid: NOBODY_ID, gid: NOBODY_ID }) };
  const initArguments = [
    '-D',
    directory,
    '-U',
    'satchel',
    '--auth=trust',
    '--no-sync',
    '--no-locale',
  ];
  execFileSync(findProgram('initdb'), initArguments, options);

  let child: ChildProcess;
  async function startCluster(): Promise<void> {
    const serverArguments = ['-D', directory, '-p', port, '-k', directory];
    child = await startProcess(findProgram('postgres'), serverArguments, options, 'SIGQUIT');
    await vi.waitFor(() => prepareDatabase(databaseUrl), { timeout: 45_000 });
  }

  await startCluster();
  return { databaseUrl, startCluster, crashCluster: () => stopProcess(child, 'SIGQUIT') };
}
