import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { createDatabase } from '../../src/db/database.js';
import * as schema from '../../src/db/schema.js';
import { createLogger } from '../../src/logger.js';
import { TEST_DATABASE_URL } from './database.js';

const db = createDatabase(TEST_DATABASE_URL, 1, createLogger('silent'));

beforeAll(() => prepareDatabase(TEST_DATABASE_URL));

beforeEach(() =>
  db.transaction(async (tx) => {
    for (const table of Object.values(schema)) if (is(table, PgTable)) await tx.delete(table);
  }),
);

afterAll(async () => {
  await db.$client.end();
  await dropDatabase(TEST_DATABASE_URL);
});
