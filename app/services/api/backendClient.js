import axios from 'axios';
import { codedError } from '../../utils/codedError.js';

const TIMEOUT_MS = 15_000;
const IMAGE_TIMEOUT_MS = 120_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A request for bytes gets its error body as bytes too. */
function bodyOf({ data, config }) {
  if (config?.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function errorFromFailure({ response, code }) {
  if (!response) return codedError(TIMEOUT_CODES.includes(code) ? 'timeout' : 'offline');
  const reported = bodyOf(response)?.error;
  // An answer without our error body comes from something in between, such as a proxy or a Wi-Fi portal.
  if (typeof reported?.code !== 'string') return codedError('offline', { status: response.status });
  const { field, retryAfterSeconds, accountDeleted } = reported;
  return codedError(reported.code, { field, retryAfterSeconds, accountDeleted, status: response.status });
}

/** True when the backend gave no verdict, so the same request may succeed later. */
export const isUnreachable = (error) => ['offline', 'timeout'].includes(error.code) || error.status >= 500;

/** The app's one axios instance. It holds no token: each request is handed its account's own. */
export function createBackendClient({ apiUrl, adapter, networkWaitsFor }) {
  let http;

  async function request({ accessToken, contentType, ...config }) {
    await networkWaitsFor;
    http ??= axios.create({ baseURL: `${apiUrl}/api`, timeout: TIMEOUT_MS, adapter });
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    headers['Utc-Offset'] = -new Date().getTimezoneOffset();
    if (contentType) headers['Content-Type'] = contentType;
    const { data } = await http.request({ ...config, headers }).catch((failure) => {
      throw errorFromFailure(failure);
    });
    // A Wi-Fi portal answers everything with 200 and a page of its own.
    if (data && typeof data === 'string') throw codedError('offline');
    return data;
  }

  return {
    get: (url, accessToken) => request({ method: 'get', url, accessToken }),
    getBytes: async (url, accessToken) =>
      new Uint8Array(
        await request({
          method: 'get',
          url,
          accessToken,
          responseType: 'arraybuffer',
          timeout: IMAGE_TIMEOUT_MS,
        }),
      ),
    // Given a view, axios sends the whole buffer behind it, so the bytes get a buffer of their own.
    putBytes: (url, bytes, accessToken) =>
      request({
        method: 'put',
        url,
        data: new Uint8Array(bytes).buffer,
        accessToken,
        contentType: 'image/jpeg',
        timeout: IMAGE_TIMEOUT_MS,
      }),
    put: (url, data, accessToken) => request({ method: 'put', url, data, accessToken }),
    post: (url, data, accessToken, options) =>
      request({ method: 'post', url, data, accessToken, ...options }),
  };
}
