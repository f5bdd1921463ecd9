import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Sql } from '@core/ports/sql';

/** On iOS the default is Documents, which Finder shows. Elsewhere the default is private. */
export function privateDirectory(): string | undefined {
  if (Platform.OS !== 'ios') return undefined;
  // expo-sqlite creates the folder when it opens the database.
  return new Directory(Paths.document.parentDirectory, 'Library', 'Application Support').uri;
}

export async function openSqlite(name: string, directory: string | undefined): Promise<Sql> {
  // On Android a shared handle dies when any one of its owners is collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  return {
    exec: (script) => database.execAsync(script),
    run: (statement, params) => database.runAsync(statement, params),
    all: (query, params) => database.getAllAsync(query, params),
  };
}
