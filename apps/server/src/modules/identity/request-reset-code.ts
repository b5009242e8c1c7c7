import {
  type AccountReference,
  accountReferenceSchema,
  type Language,
  languageSchema,
  RESET_CODE_LIFETIME_MINUTES,
} from '@bus/contract';
import { z } from 'zod';
import { type Dependencies, runTransaction } from '../../context';
import { AppError } from '../../errors';
import { enqueueJob, type Job } from '../../jobs/job';
import { addMinutes } from '../../values/business-time';
import { sendAccountEmail } from './account-emails';
import { buildAttemptKey, consumeAttempt } from './attempt-limit';
import { findCredentials, lockCredentials } from './credentials';
import { createResetCode } from './reset-codes';

const MAX_REQUEST_COUNT = 3;

const requestSchema = accountReferenceSchema.extend({ language: languageSchema, expiresAt: z.coerce.date() });

/** The job generates the code itself, which keeps the code out of the stored payload. */
async function sendResetCode(dependencies: Dependencies, payload: unknown): Promise<void> {
  const { language, expiresAt, ...account } = requestSchema.parse(payload);
  if (expiresAt <= dependencies.clock.now()) return;
  const credentials = await findCredentials(dependencies.db, account);
  if (credentials === undefined) return;
  const { userId } = credentials;

  const delivery = await runTransaction(dependencies, async (context) => {
    const { email, isActive } = await lockCredentials(context.db, userId);
    if (email === null || !isActive) return null;
    const { code } = await createResetCode(context, userId, 'email');
    return { email, code };
  });
  if (delivery === null) return;

  const parameters = { code: delivery.code, minutes: RESET_CODE_LIFETIME_MINUTES };
  await sendAccountEmail(dependencies, {
    kind: 'resetCode',
    userId,
    to: delivery.email,
    language,
    parameters,
  });
}

export const sendResetCodeJob: Job = { name: 'send-reset-code', run: sendResetCode };

/** Never reads the account, so that neither the response nor its timing reveals whether the account exists. */
export async function requestResetCode(
  dependencies: Dependencies,
  account: AccountReference,
  language: Language,
): Promise<void> {
  const { db, clock, mailer } = dependencies;
  if (mailer === null) throw new AppError('EMAIL_NOT_CONFIGURED', 'The server has no SMTP configuration');
  await consumeAttempt(dependencies, buildAttemptKey('request-reset-code', account), MAX_REQUEST_COUNT);

  const expiresAt = addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES);
  await enqueueJob(db, sendResetCodeJob.name, { ...account, language, expiresAt });
}
