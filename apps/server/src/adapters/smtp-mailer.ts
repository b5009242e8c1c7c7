import { createTransport } from 'nodemailer';
import type { Mailer } from '../services/mailer';
import type { SmtpConfig } from './smtp-config';

// nodemailer's defaults (2 minutes to connect, 10 minutes idle) would occupy a job worker for too long.
const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_PORT_BY_SECURITY = { starttls: 587, tls: 465, none: 25 };

export function createSmtpMailer(config: SmtpConfig, timeoutMs = DEFAULT_TIMEOUT_MS): Mailer {
  const transport = createTransport({
    host: config.SMTP_HOST,
    port: config.SMTP_PORT ?? DEFAULT_PORT_BY_SECURITY[config.SMTP_SECURITY],
    secure: config.SMTP_SECURITY === 'tls',
    requireTLS: config.SMTP_SECURITY === 'starttls',
    ignoreTLS: config.SMTP_SECURITY === 'none',
    auth:
      config.SMTP_USERNAME === undefined
        ? undefined
        : { user: config.SMTP_USERNAME, pass: config.SMTP_PASSWORD },
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: config.SMTP_FROM });
    },
  };
}
