import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts an upload and holds back its last byte. `finish()` sends that, and `reply` is null if the line broke. */
export function pauseUpload(t, { url }, { accessToken }, { id = randomUUID(), bytes }) {
  const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Length': bytes.length };
  const request = http.request(`${url}/api/images/${id}`, { method: 'PUT', headers }).on('error', () => {});
  t.after(() => request.destroy());
  return {
    written: new Promise((resolve) => request.write(bytes.subarray(0, -1), resolve)),
    reply: once(request, 'response').then(
      ([response]) => json(response),
      () => null,
    ),
    finish: () => request.end(bytes.subarray(-1)),
    breakOff: () => request.destroy(),
  };
}
