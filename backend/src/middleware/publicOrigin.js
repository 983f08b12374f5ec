import { ApiError } from '../errors.js';

/**
 * Sets `c.var.publicOrigin`, the start of every link that the server hands out. It never comes from a header,
 * which a client can write. Without the setting, only a server that is used on its own machine knows it.
 */
export const publicOrigin =
  ({ publicUrl, host, port, proxyCount, tls }) =>
  (c, next) => {
    const isLocal = proxyCount === 0 && ['127.0.0.1', 'localhost'].includes(host);
    if (!publicUrl && !isLocal) throw new ApiError(409, 'noPublicUrl');
    c.set(
      'publicOrigin',
      publicUrl ?? `${tls ? 'https' : 'http'}://${host}:${c.env?.incoming?.socket.localPort ?? port}`,
    );
    return next();
  };
