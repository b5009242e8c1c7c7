import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

const EMAIL = { to: 'arif@example.com', subject: 'Account ready', text: 'Hello Arif' };

/** Starts a loopback SMTP server that requires authentication, and returns a configuration for it. */
async function startSmtpServer(options) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      if (username === 'mailer' && password === 'secret') callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    async onData(stream, { envelope }, callback) {
      const content = await readText(stream);
      messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        content,
      });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate closes the connection, which the server reports as an error event.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const config = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: listener.address().port,
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: 'mailer',
    SMTP_PASSWORD: 'secret',
    SMTP_FROM: 'tickets@example.com',
  };
  return { config, messages };
}

test('an email arrives with its sender, recipient, subject and text', async () => {
  const { config, messages } = await startSmtpServer();

  await createSmtpMailer(config).sendEmail(EMAIL);

  expect(messages).toEqual([
    {
      from: 'tickets@example.com',
      to: ['arif@example.com'],
      content: expect.stringMatching(/Subject: Account ready\r\n.*\r\n\r\nHello Arif/s),
    },
  ]);
});

test('Bengali text arrives intact', async () => {
  const { config, messages } = await startSmtpServer();

  await createSmtpMailer(config).sendEmail({ ...EMAIL, text: 'আরিফ হোসেন' });

  const [, body] = messages[0].content.split('\r\n\r\n');
  expect(Buffer.from(body, 'base64').toString()).toBe('আরিফ হোসেন');
});

test('an incorrect SMTP_PASSWORD rejects', async () => {
  const { config } = await startSmtpServer();
  const mailer = createSmtpMailer({ ...config, SMTP_PASSWORD: 'incorrect' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'EAUTH' });
});

test('a refused recipient rejects', async () => {
  const { config } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
  });

  await expect(createSmtpMailer(config).sendEmail(EMAIL)).rejects.toMatchObject({ code: 'EENVELOPE' });
});

test('starttls does not fall back to plain text', async () => {
  const { config } = await startSmtpServer();
  const mailer = createSmtpMailer({ ...config, SMTP_SECURITY: 'starttls' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETLS' });
});

test('tls rejects an untrusted certificate', async () => {
  const { config } = await startSmtpServer({ secure: true });
  const mailer = createSmtpMailer({ ...config, SMTP_SECURITY: 'tls' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(/certificate/);
});

test('a server that sends no greeting times out', async () => {
  const { config } = await startSmtpServer({ onConnect: () => undefined });

  await expect(createSmtpMailer(config, 200).sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
