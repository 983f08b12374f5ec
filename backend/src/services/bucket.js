import { AwsClient } from 'aws4fetch';
import { rethrowAsUnavailable } from '../db/faults.js';

const TIMEOUT_MS = 60_000;

/** Objects in an S3-compatible bucket. `get` gives null for a missing one, and deleting one is no error. */
export function createBucket({ url, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function request(method, objectKey, body) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(`${url}/${objectKey}`, { method, body, signal, redirect: 'error' });
    const reply = Buffer.from(await response.arrayBuffer());
    if (response.ok) return reply;
    const code = /<Code>(\w+)<\/Code>/.exec(reply)?.[1];
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    const { status } = response;
    throw Object.assign(new Error(`${method} was answered with ${status} ${code ?? ''}`), { code, status });
  }

  const send = (...parts) => request(...parts).catch(rethrowAsUnavailable);

  return {
    put: (objectKey, bytes) => send('PUT', objectKey, bytes),
    get: (objectKey) => send('GET', objectKey),
    remove: (objectKey) => send('DELETE', objectKey),
  };
}
