import { findProblem } from '../../../domain/sync/problems.js';

const DEFAULT_MAX_BYTES = 64 * 1024;

/** A provider gave no usable answer. `reason` is timeout, unreachable, refused or strangeReply. */
export class ProviderError extends Error {
  constructor(reason, note) {
    super(note ? `${reason}: ${note}` : reason);
    this.reason = reason;
    // The log keeps an error's code and drops its message.
    this.code = this.message;
  }
}

async function readBounded(body, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new ProviderError('strangeReply', `over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

// The notes never quote the reply, which holds personal data and would end up in the log.
function checked(text, schema) {
  let reply;
  try {
    reply = JSON.parse(text);
  } catch {
    throw new ProviderError('strangeReply', 'not JSON');
  }
  const problem = findProblem(schema, reply);
  if (problem) throw new ProviderError('strangeReply', `${problem.field || 'body'} is ${problem.code}`);
  return reply;
}

/**
 * JSON calls on an operator's gateway. Each gives a reply that fits its yup schema, or throws a
 * ProviderError. The time limit covers the body too, and redirects are refusals: the token stays here.
 */
export function createGateway({ url, token, timeoutMs, maxBytes = DEFAULT_MAX_BYTES }) {
  const headers = {
    Accept: 'application/json',
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  async function replyText(path, request) {
    const response = await fetch(url + path, { ...request, headers, redirect: 'manual' });
    if (response.ok) return readBounded(response.body, maxBytes);
    await response.body?.cancel();
    throw new ProviderError('refused', `status ${response.status}`);
  }

  async function call(method, path, body, schema) {
    const signal = AbortSignal.timeout(timeoutMs);
    const text = await replyText(path, { method, body: JSON.stringify(body), signal }).catch((error) => {
      if (error instanceof ProviderError) throw error;
      throw new ProviderError(signal.aborted ? 'timeout' : 'unreachable', error.cause?.code);
    });
    return checked(text, schema);
  }

  return {
    get: (path, schema) => call('GET', path, undefined, schema),
    post: (path, body, schema) => call('POST', path, body, schema),
  };
}
