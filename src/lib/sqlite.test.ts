import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openSqlite, privateDirectory } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('keeps the database out of the folder that Finder shows', () => {
  const expected = Platform.select({
    ios: expect.stringMatching(/Library\/Application%20Support\/?$/),
  });

  expect(privateDirectory()).toEqual(expected);
});

it('opens a connection of its own', async () => {
  await openSqlite('a.db', 'file:///private');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'a.db',
    { useNewConnection: true },
    'file:///private',
  );
});
