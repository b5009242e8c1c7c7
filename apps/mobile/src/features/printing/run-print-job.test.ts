import { FAKE_BLUETOOTH_PRINTER } from '@bus/dev-mobile/src/printer/fake-printers';
import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { expect, test } from '@jest/globals';
import { createAppStore } from '../../root/store';
import { runPrintJob } from './run-print-job';

const SETTINGS = { printer: FAKE_BLUETOOTH_PRINTER, paperWidthMm: 58 };
const STEPS_OF_ONE_JOB = ['connect', 'check paper', 'request bytes', 'write', 'check paper', 'close'];

function createRecordingStore() {
  const steps = [];
  const recordStep = (step, getResult) => async () => {
    steps.push(step);
    return getResult?.();
  };
  const connection = {
    readPaperStatus: recordStep('check paper', () => 'unknown'),
    writeBytes: recordStep('write'),
    close: recordStep('close'),
  };
  const store = createAppStore({
    ...createFakeDevice(),
    apiUrl: 'http://localhost',
    fetch: recordStep('request bytes', () => Response.json({ escposBase64: 'G0A=' })),
    printerTransport: { openConnection: recordStep('connect', () => connection) },
  });
  const printTestPage = (id) =>
    store.dispatch(runPrintJob({ id, path: 'v1/test-page/prints', bytesByPaperWidth: new Map() }, SETTINGS));
  return { steps, printTestPage };
}

test('a job checks the printer before it requests the bytes', async () => {
  const { steps, printTestPage } = createRecordingStore();

  await printTestPage('job-1');

  expect(steps).toEqual(STEPS_OF_ONE_JOB);
});

test('jobs run one at a time', async () => {
  const { steps, printTestPage } = createRecordingStore();

  await Promise.all([printTestPage('job-1'), printTestPage('job-2')]);

  expect(steps).toEqual([...STEPS_OF_ONE_JOB, ...STEPS_OF_ONE_JOB]);
});
