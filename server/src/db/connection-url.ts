import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** Applies libpq's defaults, which `pg` lacks: the local socket and the current user. */
export function resolveConnectionUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const parameters = url.searchParams;

  if (!url.hostname && !parameters.has('host') && !process.env.PGHOST) {
    const port = parameters.get('port') ?? process.env.PGPORT ?? '5432';
    const directory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.${port}`));
    if (directory) parameters.set('host', directory);
  }
  if (!url.username && !parameters.has('user') && !process.env.PGUSER) {
    parameters.set('user', userInfo().username);
  }
  return url.href;
}
