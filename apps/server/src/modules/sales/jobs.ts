import { EVERY_MINUTE, type Job } from '../../jobs/job';
import { expireTickets } from './expire-tickets';

export const salesJobs: Job[] = [{ name: 'expire-tickets', schedule: EVERY_MINUTE, run: expireTickets }];
