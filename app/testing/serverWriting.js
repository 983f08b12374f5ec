import { nextStamp } from '../../domain/sync/stamps.js';
import { createScriptedBackend } from '../services/__tests__/scriptedBackend';

/** An adapter for `renderApp` that answers `routes` by address, and syncs down the records given to `write`. */
export function serverWriting(routes) {
  const backend = createScriptedBackend();
  backend.accessTokens.set('access', 'worker');
  const changes = [];

  function write(kind, { id, ...body }) {
    const stamp = nextStamp({ now: Date.now(), after: changes.at(-1)?.stamp ?? null, deviceId: 'server' });
    changes.push({ kind, id, body, stamp, deleted: false });
    return { id, ...body };
  }

  async function adapter(request) {
    const reply = await backend.adapter(request);
    const sent = request.data && JSON.parse(request.data);
    if (request.url === '/sync') {
      return {
        ...reply,
        data: { ...reply.data, changes: changes.slice(sent.cursor ?? 0), cursor: changes.length },
      };
    }
    return routes[request.url] ? { ...reply, data: routes[request.url](sent) } : reply;
  }

  return { adapter, write };
}
