import type { Actor, Session, SignInInput } from '@bus/contract';
import { api } from '../../api/api';

export const { useSignInMutation, useGetActorQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<Session, SignInInput>({
      query: (body) => ({ method: 'post', path: 'v1/sessions', body }),
    }),
    getActor: build.query<Actor, undefined>({
      query: () => ({ path: 'v1/sessions/current' }),
      providesTags: ['Accounts', 'Setup'],
    }),
  }),
});
