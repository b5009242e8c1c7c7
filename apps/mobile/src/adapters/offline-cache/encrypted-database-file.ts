import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import type { KeyValueStore } from '../../services/key-value-store';
import type { SqlDatabaseFile } from './sql-database';

const ENCRYPTION_KEY_ITEM = 'offline-cache-key';
const KEY_BYTE_COUNT = 32;

async function getOrCreateHexKey(secureStore: KeyValueStore): Promise<string> {
  const storedKey = await secureStore.getItem(ENCRYPTION_KEY_ITEM);
  if (storedKey !== null) return storedKey;
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStore.setItem(ENCRYPTION_KEY_ITEM, hexKey);
  return hexKey;
}

/** A SQLCipher database whose random key is kept in `secureStore`. */
export function createEncryptedDatabaseFile(secureStore: KeyValueStore): SqlDatabaseFile {
  // Neither Android nor iOS includes the cache directory in a backup or a device transfer.
  const directory = new Directory(Paths.cache, 'offline-cache');

  return {
    async openDatabase() {
      // Without SQLCipher, op-sqlite ignores encryptionKey and writes plain text.
      if (!isSQLCipher()) throw new Error('op-sqlite.sqlcipher must be true in the package.json of the app');
      const hexKey = await getOrCreateHexKey(secureStore);
      const database = open({
        name: 'cache.db',
        location: decodeURIComponent(directory.uri.replace('file://', '')),
        // SQLCipher's raw key syntax skips the slow derivation that only a passphrase needs.
        encryptionKey: `x'${hexKey}'`,
      });
      return {
        selectRows: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
        async executeBatch(statements) {
          await database.executeBatch(statements);
        },
        close: () => database.close(),
      };
    },

    async deleteDatabase() {
      try {
        if (directory.exists) directory.delete();
      } finally {
        await secureStore.removeItem(ENCRYPTION_KEY_ITEM);
      }
    },
  };
}
