import type { AccountReference, PasswordChangeInput, PasswordResetInput, Session } from '@bus/contract';
import { api } from '../../api/api';
import { tokenRotationFailed, tokenRotationStarted } from '../../state/session-slice';

export const { useChangePasswordMutation, useRequestResetCodeMutation, useResetPasswordMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      changePassword: build.mutation<Session, PasswordChangeInput>({
        query: (body) => ({ method: 'post', path: 'v1/password/change', body }),
        async onQueryStarted(_body, { dispatch, queryFulfilled }) {
          dispatch(tokenRotationStarted());
          await queryFulfilled.catch(() => dispatch(tokenRotationFailed()));
        },
      }),
      requestResetCode: build.mutation<null, AccountReference>({
        query: (body) => ({ method: 'post', path: 'v1/password/request-reset', body }),
      }),
      resetPassword: build.mutation<null, PasswordResetInput>({
        query: (body) => ({ method: 'post', path: 'v1/password/reset', body }),
      }),
    }),
  });
