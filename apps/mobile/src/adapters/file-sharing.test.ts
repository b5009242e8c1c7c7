import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './file-sharing';

const TICKET_IMAGE = { fileName: 'ticket.png', mimeType: 'image/png', base64: btoa('image') };

const mockContentByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    create = jest.fn();

    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }

    async write(content, { encoding }) {
      mockContentByUri.set(this.uri, Buffer.from(content, encoding).toString());
    }

    delete() {
      for (const uri of mockContentByUri.keys())
        if (uri.startsWith(`${this.uri}/`)) mockContentByUri.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('the decoded file is still readable when the share sheet closes', async () => {
  await createFileSharing().shareFile(TICKET_IMAGE);

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(mockContentByUri.get(sharedUri)).toBe('image');
});

test('a shared file is deleted after its retention time', async () => {
  await createFileSharing().shareFile(TICKET_IMAGE);

  jest.runAllTimers();

  expect(mockContentByUri.size).toBe(0);
});

test('a file that an earlier run of the app left is deleted at the start', async () => {
  await createFileSharing().shareFile(TICKET_IMAGE);

  createFileSharing();

  expect(mockContentByUri.size).toBe(0);
});
