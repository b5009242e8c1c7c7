import {
  accountReferenceSchema,
  passwordChangeInputSchema,
  passwordResetInputSchema,
  sessionSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { getRequestLanguage } from '../../i18n/request-language';
import { changePassword } from './change-password';
import { requestResetCode } from './request-reset-code';
import { resetPassword } from './reset-password';

export function registerPasswordEndpoints(api: Api): void {
  api.post(
    '/password/change',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "Change the signed-in user's password, and replace their sessions with a new one",
        body: passwordChangeInputSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => changePassword(request.actorContext, request.body, getRequestLanguage(request)),
  );

  api.post(
    '/password/request-reset',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Email a reset code, if the account has an email address',
        body: accountReferenceSchema,
      },
    },
    async (request, reply) => {
      await requestResetCode(api.dependencies, request.body, getRequestLanguage(request));
      return reply.code(204).send();
    },
  );

  api.post(
    '/password/reset',
    {
      config: { permission: 'public' },
      schema: { summary: 'Set a new password with a reset code', body: passwordResetInputSchema },
    },
    async (request, reply) => {
      await resetPassword(api.dependencies, request.body, getRequestLanguage(request));
      return reply.code(204).send();
    },
  );
}
