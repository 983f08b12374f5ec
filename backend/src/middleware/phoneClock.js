const WIDEST_OFFSET_MINUTES = 14 * 60;

/** How many minutes the caller's clock is ahead of UTC, so that both sides count from one day. Null if unsaid. */
export function utcOffsetOf(c) {
  const text = c.req.header('Utc-Offset') ?? '';
  return /^-?\d{1,3}$/.test(text) && Math.abs(text) <= WIDEST_OFFSET_MINUTES ? Number(text) : null;
}

/** The checked body, with that offset as `utcOffsetMinutes`. */
export const bodyWithOffset = (c) => ({ ...c.var.body, utcOffsetMinutes: utcOffsetOf(c) });
