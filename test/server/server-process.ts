import fastifyStatic from '@fastify/static';
import { startTestServer } from './start-test-server';

const [previewDirectory] = process.argv.slice(2);

/** Serves the exported browser preview from the API's own origin. */
function servePreview(app) {
  app.register(fastifyStatic, { root: previewDirectory, wildcard: false });
  app.get('/*', (request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.callNotFound(),
  );
}

const server = await startTestServer({ configureApp: previewDirectory && servePreview });
process.once('disconnect', server.stop);
process.send({ url: server.url, databaseUrl: server.databaseUrl });
