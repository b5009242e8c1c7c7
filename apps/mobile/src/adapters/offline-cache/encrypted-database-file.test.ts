import { createFakeKeyValueStore } from '@bus/dev-mobile/src/fake-key-value-store';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import appPackage from '../../../package.json';
import { createEncryptedDatabaseFile } from './encrypted-database-file';

const mockDeleteDirectory = jest.fn();

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(() => true), open: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => jest.requireActual('node:crypto').randomBytes(byteCount),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///App%20Data/Library/Caches/' } },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent.uri}${name}/`,
    exists: true,
    delete: mockDeleteDirectory,
  })),
}));

let secureStore;

beforeEach(() => {
  jest.clearAllMocks();
  secureStore = createFakeKeyValueStore();
});

async function getOpenOptions() {
  await createEncryptedDatabaseFile(secureStore).openDatabase();
  return open.mock.lastCall[0];
}

test('the app is built with SQLCipher', () => {
  expect(appPackage['op-sqlite']).toEqual({ sqlcipher: true });
});

test('the database is in the cache directory, named by a plain path', async () => {
  expect((await getOpenOptions()).location).toBe('/App Data/Library/Caches/offline-cache/');
});

test('the database is opened with a raw 256-bit key', async () => {
  expect((await getOpenOptions()).encryptionKey).toMatch(/^x'[0-9a-f]{64}'$/);
});

test('a restart reuses the key', async () => {
  const { encryptionKey } = await getOpenOptions();

  expect((await getOpenOptions()).encryptionKey).toBe(encryptionKey);
});

test('a build without SQLCipher opens no database', async () => {
  isSQLCipher.mockReturnValueOnce(false);

  await expect(getOpenOptions()).rejects.toThrow('sqlcipher');
  expect(open).not.toHaveBeenCalled();
});

test('deleting removes the files and the key', async () => {
  const file = createEncryptedDatabaseFile(secureStore);
  await file.openDatabase();

  await file.deleteDatabase();

  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
  expect(secureStore.items.size).toBe(0);
});

test('the key is removed even if the files cannot be deleted', async () => {
  const file = createEncryptedDatabaseFile(secureStore);
  await file.openDatabase();
  mockDeleteDirectory.mockImplementationOnce(() => {
    throw new Error('I/O error');
  });

  await expect(file.deleteDatabase()).rejects.toThrow('I/O error');

  expect(secureStore.items.size).toBe(0);
});
