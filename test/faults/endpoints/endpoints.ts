import { randomUUID } from 'node:crypto';
import { ADMIN_SAMPLES } from './admin-samples';
import { AGENT_SAMPLES } from './agent-samples';
import { PUBLIC_SAMPLES, UNPRIVILEGED_SAMPLES } from './common-samples';
import { SUPERVISOR_SAMPLES } from './supervisor-samples';

// Follows docs/rules/accounts.md instead of the permissions that the server declares, so a wrong one fails a test.
const SAMPLES_BY_MINIMUM_ROLE = {
  public: PUBLIC_SAMPLES,
  unprivileged: UNPRIVILEGED_SAMPLES,
  agent: AGENT_SAMPLES,
  supervisor: SUPERVISOR_SAMPLES,
  admin: ADMIN_SAMPLES,
};

/** `buildSample(company, client)` resolves to the `{ params, query, body }` of a request that succeeds for `client`. */
export const ENDPOINTS = Object.entries(SAMPLES_BY_MINIMUM_ROLE).flatMap(([minimumRole, samples]) =>
  Object.entries(samples).map(([name, buildSample]) => {
    const [method, path] = name.split(' ');
    return { name, method, path, minimumRole, buildSample };
  }),
);

export async function buildRequest({ method, path, buildSample }, company, client) {
  return { method, path, token: client.token, ...(await buildSample(company, client)) };
}

/** Injects the request, because fetch normalizes or refuses malformed ones. `rawBody` is sent in place of `body`. */
export async function sendRequest({ app }, { method, path, token, params, query, body, rawBody, headers }) {
  const payload = rawBody ?? JSON.stringify(body);
  const pathname = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const response = await app.inject({
    method,
    url: `${pathname}?${new URLSearchParams(query)}`,
    payload,
    headers: {
      'idempotency-key': randomUUID(),
      ...(payload !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const { statusCode: status, body: text } = response;
  return { status, text, errorCode: status >= 300 ? response.json().code : undefined };
}
