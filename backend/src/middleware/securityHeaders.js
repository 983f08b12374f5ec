import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

/** The web app's SQLite is WebAssembly in a worker, and its UI kit writes styles inline. */
export const securityHeaders = ({ sentryOrigin }) =>
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      styleSrc: [SELF, "'unsafe-inline'"],
      workerSrc: [SELF, 'blob:'],
      imgSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: ['blob:'],
      connectSrc: [SELF, 'blob:', 'data:', ...(sentryOrigin ? [sentryOrigin] : [])],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
    crossOriginOpenerPolicy: 'same-origin',
    crossOriginEmbedderPolicy: 'credentialless',
    strictTransportSecurity: 'max-age=15552000',
    xFrameOptions: 'DENY',
  });
