import { ValidationError } from 'yup';

const CODE_PATTERN = /^[a-z][A-Za-z]*$/;
const MISSING_VALUE_TESTS = ['required', 'optionality', 'nullable'];

// Our schemas give codes as messages. Yup's own sentences quote the refused value, so they never leave here.
function codeOf(error) {
  if (typeof error.message === 'string' && CODE_PATTERN.test(error.message)) return error.message;
  return MISSING_VALUE_TESTS.includes(error.type) ? 'required' : 'invalid';
}

/** The first thing wrong with `value`, without casting it, as `{field, code}`; null when it fits. */
export function findProblem(schema, value) {
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true });
    return null;
  } catch (error) {
    // Yup prints a refused value into its message, which overflows the stack on one nested deeply enough.
    if (error instanceof RangeError) return { field: '', code: 'tooLarge' };
    if (!ValidationError.isError(error)) throw error;
    return { field: error.path ?? '', code: codeOf(error) };
  }
}
