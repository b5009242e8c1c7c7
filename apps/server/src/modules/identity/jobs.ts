import { EVERY_HOUR, type Job } from '../../jobs/job';
import { sendAccountNoticeJob } from './account-emails';
import { deleteExpiredAttempts } from './attempt-limit';
import { sendResetCodeJob } from './request-reset-code';
import { deleteExpiredResetCodes } from './reset-codes';
import { deleteExpiredSessions } from './sessions';

export const identityJobs: Job[] = [
  { name: 'delete-expired-sessions', schedule: EVERY_HOUR, run: deleteExpiredSessions },
  { name: 'delete-expired-attempts', schedule: EVERY_HOUR, run: deleteExpiredAttempts },
  { name: 'delete-expired-reset-codes', schedule: EVERY_HOUR, run: deleteExpiredResetCodes },
  sendAccountNoticeJob,
  sendResetCodeJob,
];
