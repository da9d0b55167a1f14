import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createNativeSqlite } from '@/adapters/native/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(getAllAsync: () => Promise<unknown[][]>) {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync })),
    finalizeAsync: jest.fn(),
  };
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ prepareAsync: async () => statement } as never);
  return { statement, connection: await createNativeSqlite().open() };
}

test('binds the parameters as one array', async () => {
  const { connection, statement } = await openConnection(async () => []);

  await connection.query('select ?, ?', ['a', null]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a', null]);
});

test('finalises a statement that fails', async () => {
  const { connection, statement } = await openConnection(() => Promise.reject(new Error('full')));

  await expect(connection.query('select 1', [])).rejects.toThrow('full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('moves the database with those of its companion files that exist', async () => {
  const source = new Directory(Paths.document, 'SQLite');
  source.create();
  const names = ['satchel.db', 'satchel.db-shm', 'satchel.db-wal'];
  for (const name of names) new File(source, name).write(name);

  await createNativeSqlite().moveFiles('quarantine/1');

  const movedEntries = new Directory(Paths.document, 'quarantine/1').list();
  expect(movedEntries.map(({ name }) => name).sort()).toEqual(names);
  expect(source.list()).toEqual([]);
});

test('does not finalise unused statements on close, because FTS5 finalises its own', async () => {
  await openConnection(async () => []);

  expect(jest.mocked(openDatabaseAsync).mock.lastCall?.[1]).toMatchObject({
    finalizeUnusedStatementsBeforeClosing: false,
  });
});
