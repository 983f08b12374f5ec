import { existsSync, readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { ANSWER_TIMEOUT_MS } from '../../domain/assistant/index.js';
import { isPostgresUrl } from './db/database.js';
import { OperatorError } from './errors.js';
import { isSafeAddress, readGateway } from './providers/settings.js';

const MIN_SECRET_LENGTH = 32;

function wholeNumber(env, name, { fallback, min = 0, max }) {
  const text = env[name];
  if (!text) return fallback;
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new OperatorError(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
}

function sentryOrigin(dsn) {
  if (!dsn) return null;
  if (!URL.canParse(dsn)) throw new OperatorError('EXPO_PUBLIC_SENTRY_DSN must be a web address.');
  return new URL(dsn).origin;
}

function assistantModel(env) {
  const limits = { fallback: ANSWER_TIMEOUT_MS, min: 1, max: ANSWER_TIMEOUT_MS };
  const gateway = readGateway(env, 'ASSISTANT_MODEL', wholeNumber(env, 'ASSISTANT_MODEL_TIMEOUT_MS', limits));
  return gateway && { ...gateway, model: env.ASSISTANT_MODEL_NAME || undefined };
}

function publicUrl(text) {
  if (!text) return null;
  const url = isSafeAddress(text) && new URL(text);
  if (url && url.href === `${url.origin}/`) return url.origin;
  throw new OperatorError(
    'PUBLIC_URL must start with https:// (http:// only on this machine) and have no path, such as https://permits.example.',
  );
}

/** The values of settings that only work together, or null when none is set. */
function allOrNone(env, names) {
  const missing = names.filter((name) => !env[name]);
  if (missing.length === names.length) return null;
  if (missing.length > 0)
    throw new OperatorError(`Set ${missing.join(' and ')} too, or none of ${names.join(', ')}.`);
  return names.map((name) => env[name]);
}

function tls(env) {
  const files = allOrNone(env, ['TLS_CERT_FILE', 'TLS_KEY_FILE']);
  if (!files) return null;
  try {
    const [cert, key] = files.map((file) => readFileSync(file));
    createSecureContext({ cert, key });
    return { cert, key };
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key: ${error.message}`,
    );
  }
}

function bucket(env) {
  const settings = allOrNone(env, ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']);
  if (!settings) return null;
  const [url, accessKeyId, secretAccessKey] = settings;
  if (!/^https?:\/\/[^@?#]+$/.test(url) || !URL.canParse(url)) {
    throw new OperatorError('S3_URL must be a bucket’s address, such as https://s3.example/permits.');
  }
  return { url: url.replace(/\/+$/, ''), accessKeyId, secretAccessKey, region: env.S3_REGION || 'us-east-1' };
}

function storage(env) {
  const dataDir = resolve(env.DATA_DIR || 'data');
  const databaseFile = join(dataDir, 'server.sqlite');
  if (env.DATABASE_URL && !isPostgresUrl(env.DATABASE_URL)) {
    throw new OperatorError('DATABASE_URL must start with postgres://. Leave it out to use SQLite.');
  }
  if (env.DATABASE_URL && !env.DATA_KEY) {
    throw new OperatorError(
      `DATABASE_URL needs DATA_KEY, the same on every server: the content of ${join(dataDir, 'data.key')} if you are moving from there, or else the output of "openssl rand -hex 32".`,
    );
  }
  return { dataDir, databaseFile, database: env.DATABASE_URL || databaseFile, bucket: bucket(env) };
}

const DEMO_STORAGE = { dataDir: null, databaseFile: null, database: null, bucket: null };

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const isLoopback = (host) => host === 'localhost' || LOOPBACK.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');

/** Without PUBLIC_URL, only a server that is used on its own machine knows the address for its links. */
export const knowsOwnAddress = ({ publicUrl, proxyCount, host }) =>
  Boolean(publicUrl) || (proxyCount === 0 && isLoopback(host));

export function assertWebAppIsThere({ webDir }) {
  if (webDir && !existsSync(join(webDir, 'index.html')))
    throw new OperatorError(`WEB_DIR must hold the built web app, but ${webDir} has no index.html.`);
}

/** Passwords and passports must not cross a network in the clear. */
export function assertSafeToListen({ host, tls, proxyCount }) {
  if (isLoopback(host) || tls || proxyCount > 0) return;
  throw new OperatorError(
    `HOST=${host} would serve plain HTTP to the network. Set TLS_CERT_FILE and TLS_KEY_FILE, or PROXY_COUNT=1 if your own TLS proxy stands in front.`,
  );
}

// Trimming these would sign everyone out, or open an empty store, where they were set with a stray space.
const TAKEN_EXACTLY = ['TOKEN_SECRET', 'DATA_DIR'];

const trimmed = (env) =>
  Object.fromEntries(
    Object.entries(env).map(([name, text]) => [name, TAKEN_EXACTLY.includes(name) ? text : text?.trim()]),
  );

/** Every setting of the server. Demo mode comes from the command line alone, never from the environment. */
export function readConfig(typed, { demo = false } = {}) {
  const env = trimmed(typed);
  if (env.TOKEN_SECRET && env.TOKEN_SECRET.length < MIN_SECRET_LENGTH) {
    throw new OperatorError(`TOKEN_SECRET must have at least ${MIN_SECRET_LENGTH} characters.`);
  }
  // The app waits 15 s for the server, so a gateway must be given up on before that.
  const gatewayTimeoutMs = wholeNumber(env, 'GATEWAY_TIMEOUT_MS', { fallback: 10_000, min: 1, max: 14_000 });
  return {
    demo,
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', { fallback: 3000, max: 65535 }),
    tls: tls(env),
    ...(demo ? DEMO_STORAGE : storage(env)),
    requestsPerMinute: wholeNumber(env, 'REQUESTS_PER_MINUTE', { fallback: 3000, min: 1, max: 100_000_000 }),
    dataKey: env.DATA_KEY || null,
    imageQuotaBytes: wholeNumber(env, 'IMAGE_QUOTA_MB', { fallback: 500, max: 100_000 }) * 1024 * 1024,
    webDir: env.WEB_DIR ? resolve(env.WEB_DIR) : null,
    publicUrl: publicUrl(env.PUBLIC_URL),
    proxyCount: wholeNumber(env, 'PROXY_COUNT', { fallback: 0, max: 9 }),
    tokenSecret: env.TOKEN_SECRET || null,
    paymentGateway: readGateway(env, 'PAYMENT_GATEWAY', gatewayTimeoutMs),
    registersGateway: readGateway(env, 'REGISTERS_GATEWAY', gatewayTimeoutMs),
    assistantModel: assistantModel(env),
    sentryOrigin: sentryOrigin(env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
