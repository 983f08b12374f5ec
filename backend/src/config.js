import { resolve } from 'node:path';
import { OperatorError } from './errors.js';
import { readGateway } from './providers/settings.js';

const MIN_SECRET_LENGTH = 32;

function wholeNumber(env, name, { fallback, max }) {
  const text = env[name];
  if (!text) return fallback;
  if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
  throw new OperatorError(`${name} must be a whole number from 0 to ${max}, not "${text}".`);
}

function sentryOrigin(dsn) {
  if (!dsn) return null;
  if (!URL.canParse(dsn)) throw new OperatorError('EXPO_PUBLIC_SENTRY_DSN must be a web address.');
  return new URL(dsn).origin;
}

function publicUrl(text) {
  if (!text) return null;
  const url = URL.canParse(text) && new URL(text);
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new OperatorError('PUBLIC_URL must be a web address with no path, such as https://permits.example.');
}

/** Every setting of the server. Demo mode comes from the command line alone, never from the environment. */
export function readConfig(env, { demo = false } = {}) {
  if (env.TOKEN_SECRET && env.TOKEN_SECRET.length < MIN_SECRET_LENGTH) {
    throw new OperatorError(`TOKEN_SECRET must have at least ${MIN_SECRET_LENGTH} characters.`);
  }
  // The app waits 15 s for the server, so a gateway must be given up on before that.
  const gatewayTimeoutMs = wholeNumber(env, 'GATEWAY_TIMEOUT_MS', { fallback: 10_000, max: 14_000 });
  return {
    demo,
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', { fallback: 3000, max: 65535 }),
    databaseFile: demo ? null : resolve(env.DATA_DIR || 'data', 'server.sqlite'),
    dataKey: env.DATA_KEY || null,
    imageQuotaBytes: wholeNumber(env, 'IMAGE_QUOTA_MB', { fallback: 500, max: 100_000 }) * 1024 * 1024,
    webDir: env.WEB_DIR ? resolve(env.WEB_DIR) : null,
    publicUrl: publicUrl(env.PUBLIC_URL),
    proxyCount: wholeNumber(env, 'PROXY_COUNT', { fallback: 0, max: 9 }),
    tokenSecret: env.TOKEN_SECRET || null,
    paymentGateway: readGateway(env, 'PAYMENT_GATEWAY', gatewayTimeoutMs),
    registersGateway: readGateway(env, 'REGISTERS_GATEWAY', gatewayTimeoutMs),
    sentryOrigin: sentryOrigin(env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
