import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './sqliteConnection';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ prepareAsync: async () => mockStatement })),
}));

it('does not share the native connection of an earlier attempt', async () => {
  await openSqliteConnection('clearway.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('clearway.db', { useNewConnection: true });
});

it('finalizes a statement that fails', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await openSqliteConnection('clearway.db');

  await expect(connection.executeStatement('DELETE FROM notams', [])).rejects.toThrow('disk is full');

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
