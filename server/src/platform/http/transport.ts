import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { AppSettings } from '../settings';
import type { WebApp } from './web-app';

/** Encryption, browser protections and compression, for every reply. */
export async function secureTransport(
  app: FastifyInstance,
  { PUBLIC_URL }: AppSettings,
  { scriptSources = [], otherOrigins = [] }: WebApp,
): Promise<void> {
  const https = PUBLIC_URL.startsWith('https:');
  if (https) {
    app.addHook('onRequest', (request, reply, done) => {
      if (request.headers['x-forwarded-proto'] === 'http')
        reply.redirect(PUBLIC_URL + request.url, 308);
      else done();
    });
  }
  // Fastify's plugin for helmet would work all this out again on every request.
  const protectPage = helmet({
    // Browsers complain about these two over plain http, as on a developer's own network.
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        // The QR reader is WebAssembly, and react-native-web writes its styles into the page.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...scriptSources],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:', PUBLIC_URL],
        connectSrc: ["'self'", 'data:', 'blob:', PUBLIC_URL.replace('http', 'ws')],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
  });
  // Data is never a page, so it may load nothing, and is spared the headers that are about pages.
  const protectData = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    const protect = request.url.startsWith('/api/') ? protectData : protectPage;
    protect(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });
  await app.register(cors, {
    origin: [PUBLIC_URL, ...otherOrigins],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
}
