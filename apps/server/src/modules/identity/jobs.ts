import { EVERY_HOUR, type Job } from '../../jobs/job';
import { deleteExpiredAttempts } from './attempt-limit';
import { deleteExpiredSessions } from './sessions';

export const identityJobs: Job[] = [
  { name: 'delete-expired-sessions', schedule: EVERY_HOUR, run: deleteExpiredSessions },
  { name: 'delete-expired-attempts', schedule: EVERY_HOUR, run: deleteExpiredAttempts },
];
