import { readFileSync, writeFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import type { Database } from '@/db/Database';
import migrations from '@/db/migrations/bundle.json';
import { openDatabase } from '@/db/openDatabase';
import { insertPreset, selectPresets } from '@/db/presetRepository';

import { createTestAdapters } from '../support/createTestAdapters';

const PRESET = { id: 'poet', name: 'Poet', systemPrompt: 'Rhyme.' };

function readMessageOrder(database: Database): Promise<unknown[]> {
  return database.read((session) =>
    session.values(sql`SELECT id, seq FROM messages ORDER BY conversation_id, seq`),
  );
}

/** Returns a closed database whose conversations have two messages each. */
async function createStoredDatabase(conversationCount = 1) {
  const { sqlite } = createTestAdapters();
  const database = await openDatabase(sqlite);
  await database.transaction(async (session) => {
    await session.run(sql`
      WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT ${conversationCount})
      INSERT INTO conversations (id, created_at, updated_at) SELECT n, n, n FROM numbers`);
    await session.run(sql`
      INSERT INTO messages (id, conversation_id, seq, role, status, model_id, model_name, created_at)
      SELECT c.id || '-' || value, c.id, value, 'user', 'done', '', '', 0
      FROM conversations c, json_each('[1, 2]')`);
  });
  const messageOrder = await readMessageOrder(database);
  await database.close();
  return { sqlite, messageOrder };
}

describe('access', () => {
  test('reports a database as new only at its first launch', async () => {
    const { sqlite } = createTestAdapters();

    const databases = [await openDatabase(sqlite), await openDatabase(sqlite)];

    expect(databases.map((database) => database.isNew)).toEqual([true, false]);
  });

  test('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = await openDatabase(createTestAdapters().sqlite);

    await Promise.allSettled([
      database.transaction(async (session) => {
        await insertPreset(session, { ...PRESET, id: 'rolledBack' });
        throw new Error('Callback failed');
      }),
      database.transaction((session) => insertPreset(session, PRESET)),
    ]);

    expect(await database.read(selectPresets)).toEqual([PRESET]);
  });

  test("omits a statement's parameters from its error", async () => {
    const database = await openDatabase(createTestAdapters().sqlite);

    const query = database.read((session) => session.run(sql`SELECT ${'secret'} FROM missing`));

    await expect(query).rejects.toMatchObject({ message: 'no such table: missing' });
  });
});

describe('migrations', () => {
  test('are bundled as they were generated', () => {
    const generatedFiles = readMigrationFiles({ migrationsFolder: 'src/db/migrations' });

    expect(migrations).toEqual(generatedFiles.map((file) => file.sql.map((text) => text.trim())));
  });

  test('keep child rows when a parent table is copied and dropped', async () => {
    const { sqlite, messageOrder } = await createStoredDatabase();
    const rebuildStatements = [
      'CREATE TABLE rebuilt (id text PRIMARY KEY);',
      'INSERT INTO rebuilt SELECT id FROM conversations;',
      'DROP TABLE conversations;',
      'ALTER TABLE rebuilt RENAME TO conversations;',
    ];

    const database = await openDatabase(sqlite, [...migrations, rebuildStatements]);

    expect(await readMessageOrder(database)).toEqual(messageOrder);
  });

  test.each([
    ['fails midway', 2000, ['DELETE FROM messages WHERE seq = 1;', 'SELECT * FROM missing;']],
    ['violates a foreign key', 1, ['DELETE FROM conversations;']],
  ])('change nothing when one %s', async (_, conversationCount, statements) => {
    const { sqlite, messageOrder } = await createStoredDatabase(conversationCount);

    await expect(openDatabase(sqlite, [...migrations, statements])).rejects.toMatchObject({
      code: 'database_migration_failed',
    });

    expect(messageOrder).toHaveLength(conversationCount * 2);
    expect(await readMessageOrder(await openDatabase(sqlite))).toEqual(messageOrder);
  });

  test('report a full disk as disk_full', async () => {
    const { sqlite } = await createStoredDatabase();
    const largeTableStatements = [
      'PRAGMA max_page_count = 1;',
      'CREATE TABLE big AS SELECT zeroblob(1e6) AS a;',
    ];

    await expect(openDatabase(sqlite, [...migrations, largeTableStatements])).rejects.toMatchObject(
      {
        code: 'disk_full',
      },
    );
  });
});

describe('a file that cannot be used', () => {
  const SCHEMA_VERSION_OFFSET = 60;

  test.each([
    ['database_corrupt', 'a corrupt header', (bytes: Buffer) => bytes.fill(0x41, 0, 16)],
    ['database_corrupt', 'a corrupt schema', (bytes: Buffer) => bytes.fill(0xff, 100, 4096)],
    [
      'database_too_new',
      'a newer schema',
      (bytes: Buffer) => bytes.writeUInt32BE(99, SCHEMA_VERSION_OFFSET),
    ],
  ])('throws %s for %s and stays unchanged', async (code, _, changeBytes) => {
    const { sqlite } = await createStoredDatabase();
    const bytes = readFileSync(sqlite.filePath);
    changeBytes(bytes);
    writeFileSync(sqlite.filePath, bytes);

    await expect(openDatabase(sqlite)).rejects.toMatchObject({ code });

    expect(readFileSync(sqlite.filePath).equals(bytes)).toBe(true);
  });
});
