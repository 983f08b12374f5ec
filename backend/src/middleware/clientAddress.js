/**
 * Sets `c.var.address`, by which attempts are counted. Each proxy appends to X-Forwarded-For, so only
 * the last `proxyCount` entries are ours; the rest is whatever the client wrote.
 */
export const clientAddress = (proxyCount) => (c, next) => {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, c.env?.incoming?.socket.remoteAddress];
  c.set('address', (hops.at(-1 - proxyCount) ?? hops.at(-1))?.trim());
  return next();
};
