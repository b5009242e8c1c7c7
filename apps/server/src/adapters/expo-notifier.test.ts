import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

const PUSH_DATA = { notificationId: 'notification-1', refType: 'trip', refId: 'trip-1' };

const logger = { warn: vi.fn() };
/** Receives `{ url, headers, body }`, and returns the `{ status, body }` that the loopback server answers with. */
const handleRequest = vi.fn();
let createExpoNotifier;

const pushServer = createServer(async (request, response) => {
  const { url, headers } = request;
  const body = await json(headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
  const { status = 200, body: responseBody } = await handleRequest({ url, headers, body });
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(responseBody));
});

beforeAll(async () => {
  await once(pushServer.listen(0, '127.0.0.1'), 'listening');
  // The SDK reads its base URL when it is imported.
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${pushServer.address().port}`);
  ({ createExpoNotifier } = await import('./expo-notifier'));
});

beforeEach(() => {
  vi.resetAllMocks();
  handleRequest.mockImplementation(({ body }) => ({
    body: { data: body.map((message) => ({ status: 'ok', id: `receipt-${message.to}` })) },
  }));
});

afterAll(() => {
  pushServer.closeAllConnections();
  pushServer.close();
});

function createNotifier(options = {}) {
  return createExpoNotifier(options, logger);
}

function buildMessage(pushToken) {
  return { pushToken, title: 'Trip delayed', body: 'Coach 301 is late.', data: PUSH_DATA };
}

function buildFailure(error) {
  return { status: 'error', message: 'Failed for token-a', details: { error } };
}

test("a message is posted in Expo's format", async () => {
  await createNotifier().sendMessages([buildMessage('token-a')]);

  expect(handleRequest.mock.lastCall[0]).toMatchObject({
    url: '/--/api/v2/push/send',
    body: [
      {
        to: 'token-a',
        title: 'Trip delayed',
        body: 'Coach 301 is late.',
        data: PUSH_DATA,
        channelId: 'operations',
      },
    ],
  });
});

test('the access token is sent as a bearer token', async () => {
  await createNotifier({ accessToken: 'test-access-token' }).sendMessages([buildMessage('token-a')]);

  expect(handleRequest.mock.lastCall[0].headers.authorization).toBe('Bearer test-access-token');
});

test('messages are sent in requests of at most 100', async () => {
  await createNotifier().sendMessages(
    Array.from({ length: 150 }, (_, index) => buildMessage(`token-${index}`)),
  );

  expect(handleRequest.mock.calls.map(([request]) => request.body.length)).toEqual([100, 50]);
});

test('each ticket is matched to the token of its message', async () => {
  const tickets = [buildFailure('DeviceNotRegistered'), { status: 'ok', id: 'receipt-b' }];
  handleRequest.mockReturnValue({ body: { data: tickets } });

  const result = await createNotifier().sendMessages([buildMessage('token-a'), buildMessage('token-b')]);

  expect(result).toEqual({
    unregisteredTokens: ['token-a'],
    pendingReceipts: [{ receiptId: 'receipt-b', pushToken: 'token-b' }],
  });
});

test('any other failure is logged by its code, without the token', async () => {
  handleRequest.mockReturnValue({ body: { data: [buildFailure('InvalidCredentials')] } });

  await createNotifier().sendMessages([buildMessage('token-a')]);

  expect(logger.warn.mock.calls).toEqual([
    [{ errorCode: 'InvalidCredentials' }, expect.not.stringContaining('token-a')],
  ]);
});

test('only a DeviceNotRegistered receipt reports its token', async () => {
  const data = {
    a: { status: 'ok' },
    b: buildFailure('DeviceNotRegistered'),
    c: buildFailure('MessageTooBig'),
  };
  handleRequest.mockReturnValue({ body: { data } });
  const receipts = ['a', 'b', 'c', 'missing'].map((id) => ({ receiptId: id, pushToken: `token-${id}` }));

  expect(await createNotifier().findUnregisteredTokens(receipts)).toEqual(['token-b']);
});

test('a server error rejects, so that the job is retried', async () => {
  handleRequest.mockReturnValue({ status: 503, body: {} });

  await expect(createNotifier().sendMessages([buildMessage('token-a')])).rejects.toMatchObject({
    statusCode: 503,
  });
});

test('a request without a response rejects after timeoutMs', async () => {
  handleRequest.mockReturnValue(new Promise(() => undefined));

  const result = createNotifier({ timeoutMs: 50 }).sendMessages([buildMessage('token-a')]);

  await expect(result).rejects.toMatchObject({ cause: { code: expect.stringContaining('TIMEOUT') } });
});
