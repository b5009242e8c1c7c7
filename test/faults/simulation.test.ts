import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../server/set-up-test-server';
import { cancelTicket, payRefund, refundTicket } from './simulation/refund-actions';
import {
  bookTicket,
  changeSeat,
  holdSeats,
  holdSeatsConcurrently,
  payCharge,
  releaseHold,
  rescheduleTicket,
  sellTicket,
} from './simulation/sale-actions';
import { stepArbitrary } from './simulation/steps';
import { assertDatabaseMatchesModel, createSimulation } from './simulation/system';
import { advanceTime, cancelTrip, changeCoach, delayTrip, runExpiryJobs } from './simulation/trip-actions';
import { RUN_SEEDS } from './support/settings';

const MAX_SEQUENCE_COUNT = 100;
const MAX_STEP_COUNT = 200;
// Ends shrinking early enough to report the counterexample before the test's own timeout.
const SEQUENCE_TIMEOUT_MS = 180_000;
const TEST_TIMEOUT_MS = 900_000;

const WEIGHT_BY_ACTION = new Map([
  [holdSeats, 8],
  [holdSeatsConcurrently, 1],
  [releaseHold, 1],
  [bookTicket, 3],
  [sellTicket, 10],
  [payCharge, 4],
  [rescheduleTicket, 7],
  [changeSeat, 1],
  [cancelTicket, 2],
  [refundTicket, 3],
  [payRefund, 2],
  [advanceTime, 3],
  [runExpiryJobs, 1],
  [delayTrip, 1],
  [cancelTrip, 1],
  [changeCoach, 2],
]);

const EXPECTED_OUTCOMES = [
  'hold',
  'concurrent hold',
  'release',
  'expiry',
  'booking',
  'sale of a booking',
  'cash sale',
  'card sale',
  'qr sale',
  'gateway sale',
  'late payment',
  'overpayment',
  'seat change',
  'cancellation',
  'partial cancellation',
  'refund with a fee',
  'refund on a cancelled trip',
  'payout of a due refund',
  'reschedule of a booking',
  'reschedule at the same fare',
  'reschedule to a higher fare',
  'reschedule to a lower fare',
  'reschedule from a cancelled trip',
  'gateway reschedule',
  'delay',
  'trip cancellation',
  'coach change',
  'coach change that moves passengers',
];

const server = setUpTestServer();

/** Generates commands that run an action, add its outcome to `outcomes`, and check the database. */
function buildCommandArbitrary(outcomes) {
  const weightedArbitraries = [...WEIGHT_BY_ACTION].map(([runAction, weight]) => ({
    weight,
    arbitrary: fc.noShrink(stepArbitrary).map((step) => ({
      check: () => true,
      async run(model, system) {
        outcomes.push(await runAction(model, system, step));
        await assertDatabaseMatchesModel(server, system.company, model);
      },
      toString: () => `\n${runAction.name}(${JSON.stringify(step)})`,
    })),
  }));
  return fc.oneof(...weightedArbitraries);
}

/** Runs one generated sequence on a new company, and returns the outcomes of its steps. */
async function runSequence(seed) {
  const outcomes = [];
  const sequenceArbitrary = fc.commands([buildCommandArbitrary(outcomes)], {
    maxCommands: MAX_STEP_COUNT,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, (commands) =>
      fc.asyncModelRun(() => createSimulation(server), commands),
    ),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      interruptAfterTimeLimit: SEQUENCE_TIMEOUT_MS,
      markInterruptAsFailure: true,
    },
  );
  return outcomes;
}

test.for(RUN_SEEDS)(
  'seats and money match the model after every step, until every outcome has occurred (seed %i)',
  { timeout: TEST_TIMEOUT_MS },
  async (seed) => {
    const missingOutcomes = new Set(EXPECTED_OUTCOMES);

    for (const sequenceSeed of fc.sample(fc.noBias(fc.integer()), { seed, numRuns: MAX_SEQUENCE_COUNT })) {
      for (const outcome of await runSequence(sequenceSeed)) missingOutcomes.delete(outcome);
      if (missingOutcomes.size === 0) break;
    }

    expect([...missingOutcomes]).toEqual([]);
  },
);
