import type { Api } from './api';

/** Treats an empty JSON body as absent, because many HTTP clients send Content-Type with every request. */
export function registerJsonBodyParser(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}
