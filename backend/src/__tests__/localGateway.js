import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const sendJson = (response, body) => response.end(JSON.stringify(body));

/** The ways in which a gateway breaks, each a handler of the response. */
export const FAULTS = {
  slow: () => {},
  stalledBody: (response) => response.write('{"id":'),
  empty: (response) => response.end(),
  nothing: (response) => sendJson(response, null),
  emptyObject: (response) => sendJson(response, {}),
  page: (response) => response.end('<html>clear paid</html>'),
  serverError: (response, good) => sendJson(response.writeHead(500), good),
  redirect: (response) => response.writeHead(307, { Location: '/moved' }).end(),
  huge: (response, good) => sendJson(response, { ...good, padding: 'x'.repeat(5 * 1024 * 1024) }),
  hangsUp: (response) => response.destroy(),
};

/**
 * A gateway on this machine that keeps docs/server/providers.md. It does the work of each call, and then answers
 * through `fault`, if one is set, with `override` laid over the right reply.
 */
export async function openGateway(test) {
  const gateway = { requests: [], orders: new Map(), fault: null, override: {} };

  function replyTo({ path, body }) {
    if (path === '/checks') return { kind: body.kind, outcome: 'clear', source: 'МВД России' };
    if (path === '/payments') {
      if (!gateway.orders.has(body.id)) gateway.orders.set(body.id, { ...body, state: 'pending' });
      return { id: body.id, providerRef: `ref-${body.id}`, paymentUrl: `${gateway.url}/page/${body.id}` };
    }
    const [, , id, action] = path.split('/');
    const order = gateway.orders.get(id);
    if (action === 'cancel' && order.state === 'pending') order.state = 'cancelled';
    return order;
  }

  const server = createServer(async (request, response) => {
    const body = request.method === 'POST' ? await json(request) : undefined;
    const call = { path: request.url, authorization: request.headers.authorization, body };
    gateway.requests.push(call);
    (gateway.fault ?? sendJson)(response, { ...replyTo(call), ...gateway.override });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  gateway.url = `http://127.0.0.1:${server.address().port}`;
  gateway.stop = () => server.close().closeAllConnections();
  test.after(gateway.stop);
  return gateway;
}
