// Each proxy appends to X-Forwarded-For, so only the last `proxyCount` entries are ours. The rest is
// whatever the client wrote. Some proxies add the client's port, which changes with every connection.
function addressOf(c, proxyCount) {
  const peer = c.env?.incoming?.socket.remoteAddress;
  const forwarded = proxyCount > 0 && c.req.header('X-Forwarded-For')?.split(',').at(-proxyCount);
  return forwarded ? forwarded.trim().replace(/^([\d.]+|\[.+\]):\d+$/, '$1') : peer;
}

async function claimsOf(c, tokens) {
  const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const claims = token && (await tokens.read('access', token));
  return claims && !tokens.hasExpired(claims) ? claims : null;
}

/**
 * Sets `c.var.address`, and `c.var.claims` when there is a good access token, and counts the request.
 * A hostel shares one address, so a request with a token counts against its account alone.
 */
export const caller =
  ({ tokens, requestRate }, { proxyCount }) =>
  async (c, next) => {
    const [address, claims] = [addressOf(c, proxyCount), await claimsOf(c, tokens)];
    c.set('address', address);
    c.set('claims', claims);
    await requestRate.count(claims?.userId ?? address);
    await next();
  };
