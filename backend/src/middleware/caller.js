const MAX_AUTH_BYTES = 4096;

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

/** The session that a refresh or standing token in the body of an account request was issued to. */
async function knownPhoneOf(c, tokens) {
  const isSmall = Number(c.req.header('Content-Length')) <= MAX_AUTH_BYTES;
  if (!isSmall || !c.req.path.startsWith('/api/auth/')) return undefined;
  const { refreshToken, standingToken } = (await c.req.json().catch(() => null)) ?? {};
  const [use, token] = refreshToken ? ['refresh', refreshToken] : ['standing', standingToken];
  return typeof token === 'string' ? (await tokens.read(use, token))?.sessionId : undefined;
}

/**
 * Sets `c.var.address`, `c.var.claims` when there is a good access token, and `c.var.callerId`, against which
 * the request is counted. A hostel shares one address, so that is the last resort, after the account and the
 * phone.
 */
export const caller =
  ({ tokens, requestRate }, { proxyCount }) =>
  async (c, next) => {
    const [address, claims] = [addressOf(c, proxyCount), await claimsOf(c, tokens)];
    const callerId = claims?.userId ?? (await knownPhoneOf(c, tokens)) ?? address;
    c.set('address', address);
    c.set('claims', claims);
    c.set('callerId', callerId);
    await requestRate.count(callerId);
    await next();
  };
