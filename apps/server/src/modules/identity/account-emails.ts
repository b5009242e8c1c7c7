import { idSchema, type Language, languageSchema } from '@bus/contract';
import { z } from 'zod';
import type { Dependencies, TransactionContext } from '../../context';
import { getTranslator } from '../../i18n/translator';
import { enqueueJob, type Job } from '../../jobs/job';
import { getActor } from './actor-queries';

const noticeSchema = z.object({
  kind: z.enum(['accountCreated', 'accountDisabled', 'passwordChanged']),
  userId: idSchema,
  to: z.string(),
  language: languageSchema,
});
type AccountNotice = z.infer<typeof noticeSchema>;

interface AccountEmail {
  kind: AccountNotice['kind'] | 'resetCode';
  userId: string;
  to: string;
  language: Language;
  /** Values that the text of `kind` needs besides the names of the user and the company. */
  parameters?: Record<string, string | number>;
}

export async function sendAccountEmail(
  { db, mailer }: Dependencies,
  { kind, userId, to, language, parameters }: AccountEmail,
): Promise<void> {
  if (mailer === null) return;
  const { user, company } = await getActor(db, userId);
  const t = getTranslator(language);
  const paragraphs = [
    t('emails.greeting', { displayName: user.displayName }),
    t(`emails.${kind}.body`, { ...parameters, companyName: company.name }),
    t('emails.accountDetails', { companyCode: company.code, username: user.username }),
  ];
  const subject = t(`emails.${kind}.subject`, { companyName: company.name });
  await mailer.sendEmail({ to, subject, text: paragraphs.join('\n\n') });
}

export const sendAccountNoticeJob: Job = {
  name: 'send-account-notice',
  run: (dependencies, payload) => sendAccountEmail(dependencies, noticeSchema.parse(payload)),
};

/** Does nothing if the server has no mailer or the user has no email address. */
export async function enqueueAccountNotice(
  { db, mailer }: TransactionContext,
  notice: Omit<AccountNotice, 'to'>,
): Promise<void> {
  if (mailer === null) return;
  const { email } = await db
    .selectFrom('appUser')
    .select('email')
    .where('id', '=', notice.userId)
    .executeTakeFirstOrThrow();
  if (email !== null) await enqueueJob(db, sendAccountNoticeJob.name, { ...notice, to: email });
}
