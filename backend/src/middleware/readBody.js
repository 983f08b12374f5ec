import { on } from 'node:events';
import { Readable } from 'node:stream';
import { ApiError } from '../errors.js';
import { holdBody } from './bodyMemory.js';

// Less than its connection's own buffers take.
const UNCOUNTED_BYTES = 16 * 1024;

const tooLarge = () => new ApiError(413, 'tooLarge', { field: 'body' });
const cutShort = () => new ApiError(400, 'cutShort', { field: 'body' });
const busy = () => new ApiError(503, 'busy', { retryAfterSeconds: 5 });

async function receive(stream, { maxBytes, memory, signal }) {
  if (stream.destroyed) throw cutShort();
  const chunks = [];
  let length = 0;
  try {
    // Unlike the stream's own iterator, this leaves the connection open for a refusal.
    for await (const [chunk] of on(stream, 'data', { signal, close: ['end'] })) {
      length += chunk.length;
      if (length > maxBytes) break;
      chunks.push(chunk);
      memory.add(chunk.length);
    }
  } catch {
    throw signal.aborted ? busy() : cutShort();
  }
  if (length > maxBytes) throw tooLarge();
  memory.arrived();
  return Buffer.concat(chunks);
}

/** Reads a body of at most `maxBytes` into `c.var.bytes`. */
export const readBody = (maxBytes) => async (c, next) => {
  const declaredBytes = Number(c.req.header('Content-Length'));
  if (declaredBytes > maxBytes) throw tooLarge();
  if (declaredBytes <= UNCOUNTED_BYTES) {
    c.set('bytes', Buffer.from(await c.req.arrayBuffer().catch(() => Promise.reject(cutShort()))));
    return next();
  }

  const crowdedOut = new AbortController();
  const memory = holdBody(c.var.callerId, () => crowdedOut.abort());
  try {
    const stream = c.env?.incoming ?? Readable.from(c.req.raw.body ?? []);
    c.set('bytes', await receive(stream, { maxBytes, memory, signal: crowdedOut.signal }));
    await next();
  } finally {
    c.set('bytes', null);
    memory.release();
  }
};
