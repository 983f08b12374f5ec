const isRefusal = (error) => error.code === 'unauthorized';

/**
 * Requests in one account's name. The tokens live in this closure, so work that outlasts a change of
 * account can never borrow the next account's. `renew(tokens)` trades them for new ones.
 */
export function createAccountClient({ backend, tokens: firstTokens, renew, onRefused }) {
  let tokens = firstTokens;
  let renewal = null;

  // A refresh token works once, so requests that fail together share one renewal.
  function renewOnce() {
    renewal ??= renew(tokens)
      .then((renewed) => {
        tokens = renewed;
      })
      .finally(() => {
        renewal = null;
      });
    return renewal;
  }

  async function sendRenewing(send) {
    if (!tokens.accessToken) await renewOnce();
    const used = tokens;
    try {
      return await send(used.accessToken);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    if (tokens === used) await renewOnce();
    return send(tokens.accessToken);
  }

  const authorized = (send) =>
    sendRenewing(send).catch((error) => {
      if (isRefusal(error)) onRefused(error);
      throw error;
    });

  return {
    setTokens(granted) {
      tokens = granted;
    },
    get: (url) => authorized((accessToken) => backend.get(url, accessToken)),
    getBytes: (url) => authorized((accessToken) => backend.getBytes(url, accessToken)),
    putBytes: (url, bytes) => authorized((accessToken) => backend.putBytes(url, bytes, accessToken)),
    put: (url, data) => authorized((accessToken) => backend.put(url, data, accessToken)),
    post: (url, data, options) => authorized((accessToken) => backend.post(url, data, accessToken, options)),
  };
}
