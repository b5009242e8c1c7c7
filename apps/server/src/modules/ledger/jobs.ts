import { EVERY_HOUR, type Job } from '../../jobs/job';
import { rebuildCashSubtotals } from './cash-subtotals';

export const ledgerJobs: Job[] = [
  { name: 'rebuild-cash-subtotals', schedule: EVERY_HOUR, run: ({ db }) => rebuildCashSubtotals(db) },
];
