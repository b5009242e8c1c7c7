import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { getServerUrl, nodeFetch } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createHold, getTicket } from '@bus/test/factories/tickets';
import { createDelayingNetwork, createFailingNetwork } from '@bus/test/mobile/network';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { createAppStore } from '../root/store';
import { requestStatusChanged } from '../state/pending-requests-slice';
import { sessionEnded, sessionStarted } from '../state/session-slice';
import { sendIdempotentRequest } from './send-idempotent-request';

setUpScreenTests();

let company;
let hold;
let device;

beforeEach(async () => {
  company = await createTestCompany();
  hold = await createHold(company);
  device = createFakeDevice();
});

function createSignedInStore(fetch = nodeFetch) {
  const store = createAppStore({ ...device, apiUrl: getServerUrl(), fetch });
  store.dispatch(sessionStarted(company.agent.session));
  return store;
}

function releaseHold(store) {
  const request = { method: 'post', path: `v1/tickets/${hold.id}/release` };
  return store.dispatch(sendIdempotentRequest(request, { kind: 'change' }));
}

/** Loses the response to a release, and sets the pending request to `status` while it is being checked. */
async function interruptRelease(status) {
  const network = createFailingNetwork('/release', { isDelivered: true });
  const store = createSignedInStore(network.fetch);
  const pendingResult = releaseHold(store);
  await waitFor(() => expect(store.getState().pendingRequests).toMatchObject([{ status: 'checking' }]));
  store.dispatch(requestStatusChanged({ key: store.getState().pendingRequests[0].key, status }));
  await pendingResult;
  return { network, store };
}

test('a response that arrives after sign-out is kept for the next sign-in', async () => {
  const network = createDelayingNetwork('/release');
  const store = createSignedInStore(network.fetch);
  const pendingResult = releaseHold(store);
  await network.serverResponded;

  store.dispatch(sessionEnded('expired'));
  network.deliverResponse();
  await pendingResult;

  expect(store.getState().pendingRequests).toMatchObject([{ status: 'detached' }]);
});

test('a request is not repeated before the user has seen the outcome of its last attempt', async () => {
  const { network, store } = await interruptRelease('detached');
  network.isDown = false;

  const result = await releaseHold(store);

  expect(result).toEqual({ error: { code: 'OUTCOME_PENDING' } });
  expect(network.requests).toHaveLength(1);
});

test('an outcome that the background check found is not overwritten by the original check', async () => {
  const { store } = await interruptRelease('completed');

  expect(store.getState().pendingRequests).toMatchObject([{ status: 'completed' }]);
});

test('a request whose key cannot be stored is not sent', async () => {
  const store = createSignedInStore();
  jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full'));

  const result = await releaseHold(store);

  expect(result).toEqual({ error: { code: 'STORAGE_FAILED' } });
  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'held' });
});

test('a request whose key cannot be stored leaves no record to report after a restart', async () => {
  const store = createSignedInStore();
  jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full'));

  await releaseHold(store);

  expect(store.getState().pendingRequests).toEqual([]);
});
