/** Phones give no such event without another native package; backoff and the foreground cover them. */
export const onOnline = () => () => {};
