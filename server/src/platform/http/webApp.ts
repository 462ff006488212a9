import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the web export under `/app/`. Any path that is not a file is one of its screens. */
export async function serveWebApp(http: FastifyInstance, { root }: { root: string }) {
  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // A company's own network may serve it without TLS.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
  });
  await http.register(staticFiles, { root, serve: false, preCompressed: true });

  http.get('/', (_, reply) => reply.redirect('/app/'));
  http.get('/app', (_, reply) => reply.redirect('/app/'));
  http.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
    reply.removeHeader('cache-control');
    if (/^(_expo|assets)\//.test(path))
      return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
