import pino from 'pino';

/** An error without its message and details, which can quote a request, a row or an address with a token. */
function withoutValues(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, code, reason, status, syscall, table, constraint, message, stack = '', cause } = error;
  const afterMessage = stack.slice(stack.indexOf(message) + message.length);
  const frames = afterMessage.match(/(?<=^ +at ).*:\d+:\d+\)?$/gm);
  return {
    type: name,
    code,
    reason,
    status,
    syscall,
    table,
    constraint,
    frames,
    cause: cause && withoutValues(cause),
  };
}

// The log may be on the disk that is full. A line is then lost, and the server goes on.
const standardError = () => process.stderr.on('error', () => {});

/** JSON lines. Log an error as `err`, and always with a sentence of your own. */
export const createLog = (destination = standardError()) =>
  pino({ serializers: { err: withoutValues } }, destination);
