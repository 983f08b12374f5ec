/** Lets `call(uri)` begin while that picture is still being stored. `take` joins it, or else makes the call. */
export function withHeadStart(call) {
  let early = null;
  return {
    start(uri) {
      early = { uri, result: call(uri) };
      // A failure reaches whoever takes the result.
      early.result.catch(() => {});
    },
    take(uri) {
      const begun = early;
      early = null;
      return begun?.uri === uri ? begun.result : call(uri);
    },
  };
}
