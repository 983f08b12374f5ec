import { finished } from 'node:stream';
import { holdBody } from '../middleware/bodyMemory.js';

/** An image stays in memory until its receiver has taken it, so it is counted as an upload is. */
export function sendImage(c, { bytes, contentType }, headers) {
  const { outgoing } = c.env ?? {};
  if (outgoing) {
    const memory = holdBody(c.var.callerId, () => c.env.incoming.socket.destroy());
    finished(outgoing, memory.release);
    memory.add(bytes.length);
  }
  // A Response would copy a buffer, but not a stream.
  return c.body(ReadableStream.from([bytes]), 200, {
    'Content-Type': contentType,
    'Content-Length': String(bytes.length),
    ...headers,
  });
}
