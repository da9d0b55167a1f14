import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { getClientConfig } from '../src/db/database.js';

const INVALID_CATALOG_NAME = '3D000';

export const DEFAULT_DATABASE_URL = 'postgresql:///satchel_dev';

/** Returns the URL of another database on the same PostgreSQL server. */
function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the URL of a new database name on the PostgreSQL server of DATABASE_URL. */
export function createDatabaseUrl(prefix: string): string {
  const databaseName = `${prefix}_${randomUUID().slice(0, 8)}`;
  return replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, databaseName);
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    const statement = `create database ${getQuotedName(databaseUrl)}`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${getQuotedName(databaseUrl)} with (force)`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
