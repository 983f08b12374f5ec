import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSafeToListen, assertWebAppIsThere, readConfig } from '../config.js';

const S3 = { S3_URL: 'https://s3.example/permits', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

test('a bad setting is refused by name', () => {
  for (const [name, env] of [
    ['PORT', { PORT: '80a' }],
    ['PORT', { PORT: '70000' }],
    ['PROXY_COUNT', { PROXY_COUNT: 'yes' }],
    ['TOKEN_SECRET', { TOKEN_SECRET: 'short' }],
    ['REQUESTS_PER_MINUTE', { REQUESTS_PER_MINUTE: '0' }],
    ['GATEWAY_TIMEOUT_MS', { GATEWAY_TIMEOUT_MS: '0' }],
    ['ASSISTANT_MODEL_TIMEOUT_MS', { ASSISTANT_MODEL_TIMEOUT_MS: '0' }],
    ['PAYMENT_GATEWAY_TOKEN', { PAYMENT_GATEWAY_URL: 'https://pay.example', PAYMENT_GATEWAY_TOKEN: 'токен' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'http://permits.example' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'https://permits.example/app' }],
    ['DATABASE_URL must', { DATABASE_URL: 'mysql://db.example/permits' }],
    ['needs DATA_KEY', { DATABASE_URL: 'postgres://db.example/permits' }],
    ['Set S3_SECRET_ACCESS_KEY', { ...S3, S3_SECRET_ACCESS_KEY: '' }],
    ['S3_URL must', { ...S3, S3_URL: 's3://permits' }],
    ['Set TLS_KEY_FILE', { TLS_CERT_FILE: 'cert.pem' }],
    ['TLS_CERT_FILE and TLS_KEY_FILE must', { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }],
  ]) {
    assert.throws(() => readConfig(env), new RegExp(name));
  }
  assert.throws(() => assertWebAppIsThere(readConfig({ WEB_DIR: 'docs' })), /WEB_DIR/);
});

test('the server leaves loopback only with TLS or a declared proxy', () => {
  const check = (env) => () => assertSafeToListen(readConfig(env));
  assert.equal(readConfig({}).host, '127.0.0.1');
  for (const HOST of ['localhost', '127.0.0.2', '::1']) assert.doesNotThrow(check({ HOST }));
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example']) {
    assert.throws(check({ HOST }), /plain HTTP/);
    assert.doesNotThrow(check({ HOST, PROXY_COUNT: '1' }));
    assert.doesNotThrow(() => assertSafeToListen({ ...readConfig({ HOST }), tls: {} }));
  }
});

test('the demo touches no database or bucket that the settings name', () => {
  const { database, bucket } = readConfig({ ...S3, DATABASE_URL: 'postgres://db.example/x' }, { demo: true });
  assert.deepEqual([database, bucket], [null, null]);
});

test('spaces and the line endings of a Windows file around a setting do not count', () => {
  const env = {
    ...S3,
    HOST: 'localhost',
    PORT: '8080',
    PROXY_COUNT: '1',
    DATABASE_URL: 'postgres://db.example/permits',
    DATA_KEY: 'a'.repeat(64),
    ASSISTANT_MODEL_URL: 'http://127.0.0.1:8081/v1',
    ASSISTANT_MODEL_NAME: 'small',
    PUBLIC_URL: '',
  };
  const padded = Object.fromEntries(Object.entries(env).map(([name, value]) => [name, ` ${value}\r`]));
  assert.deepEqual(readConfig(padded), readConfig(env));
});

test('the token secret and the data folder are taken exactly, so that an upgrade finds both', () => {
  const { tokenSecret, dataDir } = readConfig({
    TOKEN_SECRET: `${'s'.repeat(32)}\r`,
    DATA_DIR: '/srv/data ',
  });
  assert.deepEqual([tokenSecret.length, dataDir], [33, '/srv/data ']);
});
