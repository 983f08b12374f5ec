/** A refusal that the client is told about, as `{error: {code, ...details}}`. */
export class ApiError extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const unauthorized = () => new ApiError(401, 'unauthorized');
export const tooManyAttempts = (waitMs) =>
  new ApiError(429, 'tooManyAttempts', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
export const storageRefusal = (fault) => new ApiError(503, fault, { retryAfterSeconds: 30 });

/** For background work on an account that may be deleted at any moment. */
export function unlessAccountIsGone(error) {
  if (error.code !== 'unauthorized') throw error;
}

/** A mistake that the operator can mend from the message alone. */
export class OperatorError extends Error {}

/** Runs a program's entry point. The operator's and the system's errors get a line instead of a stack. */
export async function runProgram(program) {
  try {
    await program();
  } catch (error) {
    const isPlain =
      error instanceof OperatorError || error.syscall || /^(ERR_PARSE_ARGS|SQLITE)/.test(error.code);
    console.error(isPlain ? error.message : error);
    process.exitCode = 1;
  }
}
