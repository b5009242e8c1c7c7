import { expect, test } from 'vitest';
import { readSmtpConfig } from './smtp-config';

const REQUIRED_VARIABLES = { SMTP_HOST: 'smtp.example.com', SMTP_FROM: 'tickets@example.com' };

test.each([{}, { SMTP_HOST: '', PORT: '3000' }])('environment %j turns email off', (environment) => {
  expect(readSmtpConfig(environment)).toBeNull();
});

test('SMTP_SECURITY defaults to starttls', () => {
  expect(readSmtpConfig(REQUIRED_VARIABLES).SMTP_SECURITY).toBe('starttls');
});

test.each([
  ['SMTP_HOST', { SMTP_HOST: 'smtp://example.com' }],
  ['SMTP_FROM', { SMTP_FROM: '' }],
  ['SMTP_PORT', { SMTP_PORT: '70000' }],
  ['SMTP_SECURITY', { SMTP_SECURITY: 'ssl' }],
  ['SMTP_PASSWORD', { SMTP_USERNAME: 'mailer' }],
])('the error names %s for %j', (name, variables) => {
  expect(() => readSmtpConfig({ ...REQUIRED_VARIABLES, ...variables })).toThrow(`${name}:`);
});
