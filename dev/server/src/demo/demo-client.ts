import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER, type Session } from '@bus/contract';
import type { Api } from '@bus/server/http/api';
import type { InjectOptions } from 'fastify';
import { DEMO_PASSWORD } from './demo-network';

/** Calls the real endpoints in process, so that demo data obeys every business rule. */
export interface DemoClient {
  session: Session;
  get<Result>(url: string, query?: Record<string, string>): Promise<Result>;
  post<Result>(url: string, payload?: object): Promise<Result>;
}

async function sendRequest<Result>(app: Api, options: InjectOptions & { url: string }): Promise<Result> {
  const response = await app.inject(options);
  if (response.statusCode >= 300) throw new Error(`Demo request to ${options.url} failed: ${response.body}`);
  return response.json<Result>();
}

export async function signInToDemo(app: Api, username: string): Promise<DemoClient> {
  const credentials = { companyCode: 'DEMO', username, password: DEMO_PASSWORD };
  const session = await sendRequest<Session>(app, {
    method: 'POST',
    url: '/v1/sessions',
    payload: credentials,
  });
  const headers = { authorization: `Bearer ${session.token}` };
  return {
    session,
    get: (url, query) => sendRequest(app, { url, query, headers }),
    post: (url, payload) =>
      sendRequest(app, {
        method: 'POST',
        url,
        payload,
        headers: { ...headers, [IDEMPOTENCY_KEY_HEADER]: randomUUID() },
      }),
  };
}
