import path from 'node:path';
import fastifyStatic from '@fastify/static';

const schema = { hide: true };

// Vite puts a content hash in the name of each file under assets/. Other files are revalidated.
const HASHED_FILE_OPTIONS = { maxAge: '1y', immutable: true };

/** A path without a file extension is a page of the single-page application. */
function sendConsoleFile(request, reply) {
  const { consoleDirectory } = request.server.context.config;
  const requestedPath = request.params['*'];
  const filePath = path.extname(requestedPath) ? requestedPath : 'index.html';
  const options = filePath.startsWith('assets/') ? HASHED_FILE_OPTIONS : {};
  return reply.sendFile(filePath, consoleDirectory, options);
}

export async function registerConsoleRoutes(app) {
  await app.register(fastifyStatic, { serve: false });
  app.get('/console', { schema }, (request, reply) => reply.redirect('/console/'));
  app.get('/console/*', { schema }, sendConsoleFile);
}
