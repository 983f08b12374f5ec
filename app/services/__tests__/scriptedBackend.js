import { defaultReference } from '../../../domain/reference/index.js';

export const PASSWORD = 'a long password';

/**
 * An axios adapter that answers as the backend does, with switches for the signal and the tokens.
 * It shows how the app takes each answer; tests/sync and tests/browser run against the real backend.
 */
export function createScriptedBackend() {
  let tokenCount = 0;
  const backend = {
    isOnline: true,
    reference: defaultReference,
    accessTokens: new Map(),
    refreshTokens: new Map(),
    deletedLogins: [],
    standing: 'current',
    requests: [],
    beforeAnswer: async () => {},
    pushedBy: (login) =>
      backend.requests
        .filter((request) => request.url === '/sync' && request.login === login)
        .flatMap(({ data }) => data.changes.map(({ id }) => id)),
    adapter,
  };

  const refusal = (status, code, details) =>
    Object.assign(new Error(code), { response: { status, data: { error: { code, ...details } } } });

  function grant(login) {
    const tokens = { accessToken: `access-${++tokenCount}`, refreshToken: `refresh-${tokenCount}` };
    backend.accessTokens.set(tokens.accessToken, login);
    backend.refreshTokens.set(tokens.refreshToken, login);
    return {
      ...tokens,
      standingToken: login,
      storeSecret: `secret-${login}`,
      user: { id: `id-${login}`, login },
    };
  }

  function answer({ url, data, login }) {
    if (url === '/config') return { demo: true };
    if (url === '/reference') return backend.reference;
    if (url === '/auth/standing')
      return { standing: backend.deletedLogins.includes(data.standingToken) ? 'deleted' : backend.standing };
    if (url === '/auth/sign-up') return { ...grant(data.login), recoveryCode: 'AAAA-BBBB' };
    if (url === '/auth/sign-in') {
      if (data.password !== PASSWORD) throw refusal(401, 'wrongCredentials');
      return grant(data.login);
    }
    if (url === '/auth/refresh') {
      const owner = backend.refreshTokens.get(data.refreshToken);
      if (backend.deletedLogins.includes(owner)) throw refusal(401, 'unauthorized', { accountDeleted: true });
      if (!backend.refreshTokens.delete(data.refreshToken)) throw refusal(401, 'unauthorized');
      return grant(owner);
    }
    if (!login) throw refusal(401, 'unauthorized');
    if (url === '/auth/delete-account' && data.password !== PASSWORD) throw refusal(403, 'wrongCredentials');
    if (url !== '/sync') return {};
    const page = { cursor: 0, epoch: 'first', more: false, changes: [], rejected: [] };
    return { ...page, serverTime: Date.now(), referenceVersion: backend.reference.version };
  }

  async function adapter({ url, data, headers }) {
    if (!backend.isOnline) throw new Error('Network Error');
    const login = backend.accessTokens.get(headers.Authorization?.replace('Bearer ', ''));
    const request = { url, data: data && JSON.parse(data), login };
    backend.requests.push(request);
    await backend.beforeAnswer(request);
    return { status: 200, headers: {}, data: answer(request) };
  }

  return backend;
}
