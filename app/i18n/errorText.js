/** Words for an error's `code`. One that has none of its own gets those of `otherwise`. */
export const errorText = (t, code, otherwise = 'unknown') =>
  t([`common.errors.${code}`, `common.errors.${otherwise}`]);
