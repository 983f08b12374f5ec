import { pbkdf2Sync } from 'node:crypto';
import { passesCheck } from '../secretChecks';

test('a stored check is PBKDF2 of the secret and the salt’s text, both in UTF-8', async () => {
  const [secret, salt, rounds] = ['рамзи ҷудо 🔑', '00ff00ff00ff00ff', 20];
  const check = { salt, rounds, hash: pbkdf2Sync(secret, salt, rounds, 32, 'sha256').toString('hex') };
  expect(await passesCheck(secret, check)).toBe(true);
  expect(await passesCheck('another', check)).toBe(false);
});
