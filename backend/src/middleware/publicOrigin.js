import { isLoopback } from '../config.js';
import { ApiError } from '../errors.js';
import { originOf } from '../listen.js';

/**
 * Sets `c.var.publicOrigin`, the start of every link that the server hands out. It never comes from a header,
 * which a client can write. Without the setting, only a server that is used on its own machine knows it.
 */
export const publicOrigin =
  ({ publicUrl, host, port, proxyCount, tls }) =>
  (c, next) => {
    const isLocal = proxyCount === 0 && isLoopback(host);
    if (!publicUrl && !isLocal) throw new ApiError(409, 'noPublicUrl');
    c.set(
      'publicOrigin',
      publicUrl ?? originOf({ tls, host, port: c.env?.incoming?.socket.localPort ?? port }),
    );
    return next();
  };
