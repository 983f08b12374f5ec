/** `compute`, which runs again only when an argument has changed. Unlike with useMemo, all callers share it. */
export function rememberLast(compute) {
  let last = null;
  return (...inputs) => {
    if (!last || inputs.some((input, index) => input !== last.inputs[index]))
      last = { inputs, result: compute(...inputs) };
    return last.result;
  };
}
